"""Builds augmented training batches on the dataset's device."""

import math
from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from training import distortions
from training.dataset import NO_HAIR_INDEX, PhotoDataset
from training.manifest import LABELS

INPUT_SIZE = 224
MASK_STRIDE = 8
CENTER_GRID_SIZE = 32
MIN_BATCH_SIZE = 32


class Batch(NamedTuple):
    images: Tensor
    masks: Tensor
    has_mask: Tensor
    label_probabilities: Tensor
    is_blurry: Tensor


def sample_batch(dataset: PhotoDataset, batch_size: int) -> Batch:
    """Sample 5/8 wide views and 3/8 close-ups, then paste, blur and mix fixed shares of them."""
    indices = torch.multinomial(dataset.sampling_weights, batch_size, replacement=True)
    wide_count = batch_size * 5 // 8
    views = torch.cat(
        [
            _crop_wide_views(dataset, indices[:wide_count]),
            _crop_close_ups(dataset, indices[wide_count:]),
        ]
    )
    pasted = slice(batch_size // 8)
    views[pasted, :3] = _replace_backgrounds(dataset, views[pasted], indices[pasted])

    order = torch.randperm(batch_size, device=views.device)
    views, indices = views[order], indices[order]
    images, is_blurry = _blur_images(distortions.vary_sharpness(views[:, :3]))
    batch = Batch(
        images=distortions.distort_colors(images).contiguous(memory_format=torch.channels_last),
        masks=functional.avg_pool2d(views[:, 3:], MASK_STRIDE),
        has_mask=dataset.has_mask[indices].float(),
        label_probabilities=torch.eye(len(LABELS), device=views.device)[dataset.labels[indices]],
        is_blurry=is_blurry,
    )
    _mix_last_samples(batch, batch_size // 4)
    return batch


def _sample_values(indices: Tensor, low: float, high: float) -> Tensor:
    return distortions.sample_uniform(indices, low, high).flatten()


def _crop_wide_views(dataset: PhotoDataset, indices: Tensor) -> Tensor:
    return _crop_squares(
        dataset.wide_canvases[indices],
        dataset.aspect_ratios[indices],
        center_x=_sample_values(indices, -0.18, 0.18),
        center_y=_sample_values(indices, -0.25, 0.15),
        side=_sample_values(indices, 0.65, 1.1),
    )


def _crop_close_ups(dataset: PhotoDataset, indices: Tensor) -> Tensor:
    """Crop around a point deep inside the hair, or around any point of a photo without hair."""
    canvases = dataset.close_up_canvases[indices]
    masks = functional.adaptive_avg_pool2d(canvases[:, 3:] / 255, CENTER_GRID_SIZE)
    center_weights = functional.avg_pool2d(masks, 7, stride=1, padding=3).flatten(1) ** 6 + 1e-9
    cells = torch.multinomial(center_weights, 1, replacement=True)[:, 0]
    hair_area = masks.mean((1, 2, 3))
    extent = torch.where(hair_area > 0.01, hair_area.sqrt(), 0.75)
    side = (extent * _sample_values(indices, 0.4, 1.15)).clamp(0.2, 0.85)
    limit = 1 - 0.8 * side
    center_x = (cells % CENTER_GRID_SIZE + 0.5) * 2 / CENTER_GRID_SIZE - 1
    center_y = (cells // CENTER_GRID_SIZE + 0.5) * 2 / CENTER_GRID_SIZE - 1
    return _crop_squares(
        canvases,
        dataset.aspect_ratios[indices],
        center_x.clamp(-limit, limit),
        center_y.clamp(-limit, limit),
        side,
    )


def _crop_squares(
    canvases: Tensor, aspect_ratios: Tensor, center_x: Tensor, center_y: Tensor, side: Tensor
) -> Tensor:
    """Sample rotated, flipped squares. Centers are in -1..1; `side` is relative to sqrt(area)."""
    is_tilted = _sample_values(side, 0, 1) < 0.12
    angle = _sample_values(side, -1, 1) * torch.where(is_tilted, math.pi / 2, 0.25)
    stretch = _sample_values(side, -0.08, 0.08).exp()
    scale_x = side / aspect_ratios.sqrt() * stretch
    scale_y = side * aspect_ratios.sqrt() / stretch
    flip = _sample_values(side, -1, 1).sign()
    row_x = torch.stack([scale_x * angle.cos() * flip, -scale_x * angle.sin(), center_x], 1)
    row_y = torch.stack([scale_y * angle.sin() * flip, scale_y * angle.cos(), center_y], 1)
    steps = (torch.arange(INPUT_SIZE, device=side.device) + 0.5) * 2 / INPUT_SIZE - 1
    matrix = torch.stack([row_x, row_y], 1)[:, None, None]
    grid = matrix[..., 0] * steps.view(-1, 1) + matrix[..., 1] * steps.view(-1, 1, 1)
    return functional.grid_sample(
        canvases / 255, grid + matrix[..., 2], padding_mode="reflection", align_corners=False
    )


def _replace_backgrounds(dataset: PhotoDataset, views: Tensor, indices: Tensor) -> Tensor:
    """Paste the hair on photos without hair, so that the face cannot decide the class."""
    background_weights = (dataset.labels == NO_HAIR_INDEX).float()
    background_indices = torch.multinomial(background_weights, len(views), replacement=True)
    backgrounds = _crop_wide_views(dataset, background_indices)[:, :3]
    alpha = torch.where(dataset.has_mask[indices].view(-1, 1, 1, 1), views[:, 3:], 1)
    return backgrounds.lerp(views[:, :3], alpha)


def _blur_images(images: Tensor) -> tuple[Tensor, Tensor]:
    """Blur the first 7/32 of `images`. Only the strong shake and defocus count as blurry."""
    unit = len(images) // MIN_BATCH_SIZE
    shaken, defocused, nearly_still, soft, unchanged = images.split(
        [3 * unit, unit, unit, 2 * unit, len(images) - 7 * unit]
    )
    is_blurry = (torch.arange(len(images), device=images.device) < 4 * unit).float()
    blurred = [
        distortions.apply_shake(shaken, 4, 17),
        distortions.apply_defocus(defocused, 2.8, 4.5),
        distortions.apply_shake(nearly_still, 0.5, 1.8),
        distortions.apply_defocus(soft, 0.5, 1.3),
    ]
    return torch.cat([*blurred, unchanged]), is_blurry


def _mix_last_samples(batch: Batch, sample_count: int) -> None:
    """Apply mixup in place: blend each of the last samples and its targets with its neighbor."""
    weights = _sample_values(batch.is_blurry[-sample_count:], 0, 0.5)
    for tensor in (batch.images, batch.masks, batch.label_probabilities):
        samples = tensor[-sample_count:]
        samples.lerp_(samples.roll(1, 0), weights.view(-1, *[1] * (tensor.dim() - 1)))
    has_mask = batch.has_mask[-sample_count:]
    has_mask.mul_(has_mask.roll(1, 0))
