"""Runs the hair network that server/training produces."""

import functools
import threading
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import onnxruntime
from PIL import Image, ImageOps

from tresswise.scans.analysis.images import FULL_BOX, find_hair_box, resize_box

MODEL_PATH = Path(__file__).with_name("hair_network.onnx")
VIEW_SIZE = 192
SIDE_MULTIPLE = 32

_session_lock = threading.Lock()


@dataclass(frozen=True)
class NetworkOutput:
    class_logits: np.ndarray
    """Curl families 1 to 4, then styled."""
    no_hair_logit: float
    blur_logit: float
    mask: np.ndarray
    """Probability of hair on a coarse grid over the whole photo."""


def run_network(image: Image.Image, model_path: Path) -> NetworkOutput:
    """Run the whole photo, then a mirrored crop around its hair, and average the class logits."""
    with _session_lock:
        session = load_session(model_path)
    whole = _run_view(session, resize_box(image, FULL_BOX, VIEW_SIZE, SIDE_MULTIPLE))
    crop = resize_box(image, find_hair_box(whole.mask), VIEW_SIZE, SIDE_MULTIPLE)
    close = _run_view(session, ImageOps.mirror(crop))
    return NetworkOutput(
        class_logits=(whole.class_logits + close.class_logits) / 2,
        no_hair_logit=(whole.no_hair_logit + close.no_hair_logit) / 2,
        blur_logit=whole.blur_logit,
        mask=whole.mask,
    )


@functools.cache
def load_session(model_path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    # Photos run in parallel instead: a thread pool of onnxruntime's own would spin between scans.
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(model_path, options, providers=["CPUExecutionProvider"])


def _run_view(session: onnxruntime.InferenceSession, view: Image.Image) -> NetworkOutput:
    images = np.asarray(view, dtype=np.float32).transpose(2, 0, 1)[np.newaxis] / 255
    class_logits, no_hair_logits, blur_logits, mask_logits = session.run(None, {"images": images})
    return NetworkOutput(
        class_logits=class_logits[0],
        no_hair_logit=float(no_hair_logits[0]),
        blur_logit=float(blur_logits[0]),
        mask=(1 + np.tanh(mask_logits[0, 0] / 2)) / 2,
    )
