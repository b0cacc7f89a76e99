"""Train the hair network from random initialization and export it as ONNX."""

import argparse
import logging
from pathlib import Path

import torch

from training.batches import MIN_BATCH_SIZE
from training.dataset import load_dataset
from training.export import export_network
from training.manifest import read_manifest
from training.network import HairNetwork
from training.stages import Trainer
from training.teacher import TeacherBackbone

logger = logging.getLogger(__name__)

DEFAULT_MODEL_PATH = Path(__file__).parents[1] / "tresswise/scans/analysis/hair_network.onnx"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_directory", type=Path, help="directory that holds manifest.csv")
    parser.add_argument("teacher_path", type=Path, help="MobileNetV2 feature extractor (ONNX)")
    parser.add_argument("--output", type=Path, default=DEFAULT_MODEL_PATH)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--batch-size", type=int, default=128)
    parser.add_argument("--mask-steps", type=int, default=100)
    parser.add_argument("--teacher-steps", type=int, default=100)
    parser.add_argument("--student-steps", type=int, default=1600)
    parser.add_argument(
        "--include-held-out", action="store_true", help="also train on the held-out photos"
    )
    arguments = parser.parse_args()
    if arguments.batch_size < MIN_BATCH_SIZE:
        parser.error(f"--batch-size must be at least {MIN_BATCH_SIZE}")
    return arguments


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(format="%(asctime)s %(message)s")
    for name in (__name__, "training"):
        logging.getLogger(name).setLevel(logging.INFO)
    torch.manual_seed(arguments.seed)
    torch.backends.cudnn.benchmark = True
    device = torch.device("cuda" if torch.cuda.is_available() else "cpu")

    records = read_manifest(arguments.photo_directory)
    training_records = [
        record for record in records if arguments.include_held_out or not record.is_held_out
    ]
    logger.info("Loading %d training photos on %s", len(training_records), device)
    trainer = Trainer(
        dataset=load_dataset(training_records, device),
        held_out_dataset=load_dataset([record for record in records if record.is_held_out], device),
        batch_size=arguments.batch_size,
    )
    teacher = HairNetwork(TeacherBackbone(arguments.teacher_path), TeacherBackbone.channel_counts)
    teacher.to(device, memory_format=torch.channels_last)

    logger.info("Labeling masks")
    trainer.label_masks(teacher, arguments.mask_steps)
    logger.info("Fine-tuning the teacher")
    trainer.fine_tune_teacher(teacher, arguments.teacher_steps)
    logger.info("Distilling the student")
    student = trainer.distill_student(teacher, arguments.student_steps)
    export_network(student, arguments.output)
    logger.info("Wrote %s", arguments.output)


if __name__ == "__main__":
    main()
