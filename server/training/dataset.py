"""Holds the decoded photos on the training device, where they are also augmented."""

from collections import Counter
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass

import numpy as np
import torch
from PIL import Image
from torch import Tensor
from torch.nn import functional

from training.manifest import LABELS, PhotoRecord

NO_HAIR_INDEX = LABELS.index("no_hair")

# Bilinear sampling aliases when it shrinks, so wide views and close-ups each have their own size.
WIDE_CANVAS_SIZE = 288
CLOSE_UP_CANVAS_SIZE = 416

# Share of samples by (label, comes from weak_subtype). 3C is oversampled: it is the hardest case.
SAMPLING_SHARES = {
    ("type_1", False): 0.16,
    ("type_2", False): 0.15,
    ("type_3", False): 0.14,
    ("type_3", True): 0.06,
    ("type_4", False): 0.10,
    ("type_4", True): 0.06,
    ("styled", False): 0.07,
    ("no_hair", False): 0.26,
}


@dataclass
class PhotoDataset:
    wide_canvases: Tensor
    """uint8, N x 4 x size x size: RGB and hair mask, stretched to a square."""
    close_up_canvases: Tensor
    aspect_ratios: Tensor
    labels: Tensor
    has_mask: Tensor
    sampling_weights: Tensor

    def fill_missing_masks(self, masks: Tensor) -> None:
        """Store `masks` (N x 1 x h x w, in 0..1) for the photos that have no drawn mask."""
        missing_masks = masks[~self.has_mask]
        for canvases in (self.wide_canvases, self.close_up_canvases):
            resized = functional.interpolate(missing_masks, canvases.shape[-2:], mode="bilinear")
            canvases[~self.has_mask, 3] = (resized[:, 0] * 255).to(torch.uint8)
        self.has_mask = torch.ones_like(self.has_mask)


def load_dataset(records: Sequence[PhotoRecord], device: torch.device) -> PhotoDataset:
    with ThreadPoolExecutor() as executor:
        wide, close_up, aspect_ratios = zip(*executor.map(_load_photo, records), strict=True)
    groups = [(record.label, bool(record.subtype)) for record in records]
    group_sizes = Counter(groups)
    return PhotoDataset(
        wide_canvases=torch.from_numpy(np.stack(wide)).to(device),
        close_up_canvases=torch.from_numpy(np.stack(close_up)).to(device),
        aspect_ratios=torch.tensor(aspect_ratios, device=device),
        labels=torch.tensor([LABELS.index(record.label) for record in records], device=device),
        has_mask=torch.tensor(
            [record.mask_path is not None or record.label == "no_hair" for record in records],
            device=device,
        ),
        sampling_weights=torch.tensor(
            [SAMPLING_SHARES[group] / group_sizes[group] for group in groups], device=device
        ),
    )


def _load_photo(record: PhotoRecord) -> tuple[np.ndarray, np.ndarray, float]:
    photo = Image.open(record.path).convert("RGB")
    mask = Image.open(record.mask_path).convert("L") if record.mask_path else Image.new("L", (1, 1))
    return (
        _create_canvas(photo, mask, WIDE_CANVAS_SIZE),
        _create_canvas(photo, mask, CLOSE_UP_CANVAS_SIZE),
        photo.width / photo.height,
    )


def _create_canvas(photo: Image.Image, mask: Image.Image, size: int) -> np.ndarray:
    rgb = np.asarray(photo.resize((size, size), Image.Resampling.LANCZOS))
    alpha = np.asarray(mask.resize((size, size), Image.Resampling.BILINEAR))
    return np.ascontiguousarray(np.dstack([rgb, alpha]).transpose(2, 0, 1))
