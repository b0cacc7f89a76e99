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
WHOLE_VIEW_SIZE = 256
HAIR_VIEW_SIZE = 224
SIDE_MULTIPLE = 32
OUTPUT_NAMES = ["hair_features", "no_hair_logits", "blur_logits", "mask_logits"]

_session_lock = threading.Lock()


@dataclass(frozen=True)
class NetworkOutput:
    hair_features: np.ndarray
    """The last layer's activations, pooled inside the mask."""
    no_hair_logit: float
    blur_logit: float
    mask: np.ndarray
    """Probability of hair on a coarse grid over the whole photo."""


def run_network(image: Image.Image, model_path: Path) -> NetworkOutput:
    """Run the whole photo, then a mirrored crop around its hair, and average their features."""
    with _session_lock:
        session = load_session(model_path)
    whole = _run_view(session, resize_box(image, FULL_BOX, WHOLE_VIEW_SIZE, SIDE_MULTIPLE))
    crop = resize_box(image, find_hair_box(whole.mask), HAIR_VIEW_SIZE, SIDE_MULTIPLE)
    close = _run_view(session, ImageOps.mirror(crop))
    return NetworkOutput(
        hair_features=(whole.hair_features + close.hair_features) / 2,
        no_hair_logit=whole.no_hair_logit,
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
    hair_features, no_hair_logits, blur_logits, mask_logits = session.run(
        OUTPUT_NAMES, {"images": images}
    )
    return NetworkOutput(
        hair_features=hair_features[0],
        no_hair_logit=float(no_hair_logits[0]),
        blur_logit=float(blur_logits[0]),
        mask=(1 + np.tanh(mask_logits[0, 0] / 2)) / 2,
    )
