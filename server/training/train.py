"""Train the hair network from random initialization and export it as ONNX."""

import argparse
import logging
from pathlib import Path

import torch

from training.export import export_network
from training.manifest import read_manifest
from training.photos import load_photo
from training.stages import Schedule, Trainer
from training.teacher import TeacherBackbone

logger = logging.getLogger(__name__)

DEFAULT_MODEL_PATH = Path(__file__).parents[1] / "tresswise/scans/analysis/hair_network.onnx"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_directory", type=Path, help="directory that holds manifest.csv")
    parser.add_argument("teacher_path", type=Path, help="MobileNetV2 feature extractor (ONNX)")
    parser.add_argument("--output", type=Path, default=DEFAULT_MODEL_PATH)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--teacher-steps", type=int, default=400)
    parser.add_argument("--constant-steps", type=int, default=6300)
    parser.add_argument("--decay-steps", type=int, default=3800)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(format="%(asctime)s %(message)s")
    for name in (__name__, "training"):
        logging.getLogger(name).setLevel(logging.INFO)
    torch.manual_seed(arguments.seed)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)

    records = read_manifest(arguments.photo_directory)
    photos = [load_photo(record) for record in records if not record.is_held_out]
    trainer = Trainer(photos, TeacherBackbone(arguments.teacher_path), arguments.seed)
    logger.info("Fitting the teacher's heads on %d photos", len(photos))
    teacher_heads = trainer.fit_teacher_heads(arguments.teacher_steps)
    trainer.label_masks(teacher_heads)
    logger.info("Distilling the student")
    schedule = Schedule(arguments.constant_steps, arguments.decay_steps)
    for student in trainer.distill_student(teacher_heads, schedule):
        export_network(student, arguments.output)
        logger.info("Wrote %s", arguments.output)


if __name__ == "__main__":
    main()
