"""Random photometric distortions of image batches (N x 3 x H x W, in 0..1)."""

import math

import torch
from torch import Tensor
from torch.nn import functional

KERNEL_SIZE = 19
TRAJECTORY_POINT_COUNT = 24


def sample_uniform(batch: Tensor, low: float, high: float, channel_count: int = 1) -> Tensor:
    """Return one value per image (and channel), shaped to broadcast over `batch`."""
    return torch.empty(len(batch), channel_count, 1, 1, device=batch.device).uniform_(low, high)


def sample_bernoulli(batch: Tensor, probability: float) -> Tensor:
    return (sample_uniform(batch, 0, 1) < probability).float()


def distort_colors(images: Tensor) -> Tensor:
    """Vary saturation, channel order, white balance, exposure, gamma and sensor noise."""
    images = images.lerp(images.flip(1), sample_bernoulli(images, 0.04))
    saturation = sample_uniform(images, 0.6, 1.4) * sample_bernoulli(images, 0.88)
    images = images.mean(1, keepdim=True).lerp(images, saturation)
    gain = (sample_uniform(images, -0.5, 0.3) + sample_uniform(images, -0.1, 0.1, 3)).exp()
    images = (images * gain).clamp(1e-4, 1) ** sample_uniform(images, -0.45, 0.35).exp()
    noise_level = sample_uniform(images, 0, 0.025) * sample_bernoulli(images, 0.3)
    return images.addcmul(torch.randn_like(images[:, :1]), noise_level).clamp(0, 1)


def vary_sharpness(images: Tensor) -> Tensor:
    """Soften or sharpen slightly, as different resampling filters and cameras do."""
    softened = functional.avg_pool2d(images, 3, stride=1, padding=1, count_include_pad=False)
    return images.lerp(softened, sample_uniform(images, -0.7, 0.6)).clamp(0, 1)


def apply_shake(images: Tensor, min_length: float, max_length: float) -> Tensor:
    """Blur along a random, slightly curved path of `min_length` to `max_length` pixels."""
    time = torch.linspace(-0.5, 0.5, TRAJECTORY_POINT_COUNT, device=images.device).view(1, -1, 1, 1)
    length = sample_uniform(images, math.log(min_length), math.log(max_length)).exp()
    curvature = sample_uniform(images, -1.5, 1.5) * sample_bernoulli(images, 0.5)
    angle = sample_uniform(images, 0, math.pi)
    along, across = length * time, length * curvature * (time**2 - 1 / 12)
    x = along * angle.cos() - across * angle.sin()
    y = along * angle.sin() + across * angle.cos()
    offsets = _get_kernel_offsets(images)
    column_weights = (1 - (offsets - x).abs()).clamp(min=0)
    row_weights = (1 - (offsets.mT - y).abs()).clamp(min=0)
    return _convolve(images, (column_weights * row_weights).sum(1, keepdim=True))


def apply_defocus(images: Tensor, min_sigma: float, max_sigma: float) -> Tensor:
    offsets = _get_kernel_offsets(images)
    sigma = sample_uniform(images, min_sigma, max_sigma)
    return _convolve(images, (-(offsets**2 + offsets.mT**2) / (2 * sigma**2)).exp())


def _get_kernel_offsets(images: Tensor) -> Tensor:
    return torch.arange(KERNEL_SIZE, device=images.device).view(1, 1, 1, -1) - KERNEL_SIZE // 2


def _convolve(images: Tensor, kernels: Tensor) -> Tensor:
    """Convolve each image with its own kernel, treating the batch as groups of one convolution."""
    kernels = kernels / kernels.sum((2, 3), keepdim=True)
    padded = functional.pad(images, [KERNEL_SIZE // 2] * 4, mode="reflect")
    return functional.conv2d(padded.transpose(0, 1), kernels, groups=len(images)).transpose(0, 1)
