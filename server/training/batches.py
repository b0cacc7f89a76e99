"""Builds augmented training batches."""

from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
import torch
from PIL import Image
from torch import Tensor

from training import distortions
from training.crops import Crop, crop_close_up, crop_wide_view
from training.manifest import LABELS
from training.photos import TrainingPhoto

BATCH_SIZE = 32
MASK_STRIDE = 8
CLOSE_UP_SHARE = 0.45
PASTED_SHARE = 0.15
BLURRY_SHARE = 0.08

# Share of samples by (label, comes from weak_subtype). 3C is oversampled: it is the hardest case.
SAMPLING_SHARES = {
    ("type_1", False): 0.16,
    ("type_2", False): 0.155,
    ("type_3", False): 0.15,
    ("type_3", True): 0.06,
    ("type_4", False): 0.10,
    ("type_4", True): 0.055,
    ("styled", False): 0.07,
    ("no_hair", False): 0.25,
}


class Batch(NamedTuple):
    images: Tensor
    masks: Tensor
    has_mask: Tensor
    labels: Tensor
    is_blurry: Tensor


class BatchSampler:
    def __init__(self, photos: Sequence[TrainingPhoto]) -> None:
        self.photos = photos
        self.backgrounds = [photo for photo in photos if photo.record.label == "no_hair"]
        groups = [(photo.record.label, bool(photo.record.subtype)) for photo in photos]
        group_sizes = Counter(groups)
        weights = np.array([SAMPLING_SHARES[group] / group_sizes[group] for group in groups])
        self.probabilities = weights / weights.sum()

    def sample_batch(self, size: int, rng: np.random.Generator) -> Batch:
        indices = rng.choice(len(self.photos), BATCH_SIZE, p=self.probabilities)
        photos = [self.photos[index] for index in indices]
        is_blurry = rng.random(BATCH_SIZE) < BLURRY_SHARE
        images, masks = [], []
        for photo, is_photo_blurry in zip(photos, is_blurry, strict=True):
            image, mask = self._crop_photo(photo, size, rng)
            if is_photo_blurry:
                image = distortions.apply_strong_blur(image, rng)
            images.append(distortions.vary_quality(distortions.distort_colors(image, rng), rng))
            masks.append(mask.reduce(MASK_STRIDE))
        return Batch(
            images=stack_images(images),
            masks=torch.from_numpy(np.stack(masks)).unsqueeze(1) / 255,
            has_mask=torch.tensor([float(photo.mask is not None) for photo in photos]),
            labels=torch.tensor([LABELS.index(photo.record.label) for photo in photos]),
            is_blurry=torch.from_numpy(is_blurry).float(),
        )

    def _crop_photo(self, photo: TrainingPhoto, size: int, rng: np.random.Generator) -> Crop:
        choice = rng.random()
        if choice < CLOSE_UP_SHARE:
            return crop_close_up(photo, size, rng)
        image, mask = crop_wide_view(photo, size, rng)
        if choice < CLOSE_UP_SHARE + PASTED_SHARE and photo.record.label != "no_hair":
            # Hair on a photo without hair, so that the face cannot decide the class.
            background = self.backgrounds[rng.integers(len(self.backgrounds))]
            image = Image.composite(image, crop_wide_view(background, size, rng)[0], mask)
        return image, mask


def stack_images(images: Sequence[Image.Image]) -> Tensor:
    """Return N x 3 x H x W values in 0..1, in the channels-last layout that CPUs run fastest."""
    return torch.from_numpy(np.stack(images)).permute(0, 3, 1, 2) / 255
