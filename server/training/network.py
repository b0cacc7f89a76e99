"""The network that ships: a small convolutional backbone and four heads."""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

FeatureMaps = tuple[Tensor, Tensor, Tensor]
"""Features at strides 8, 16 and 32."""

CLASS_COUNT = 5
FUSED_CHANNELS = 256
MASK_CHANNELS = 32
# Right and bottom only, as in the teacher, so that the cells of both networks are aligned.
STRIDE_2_PADDING = (0, 1, 0, 1)


class Prediction(NamedTuple):
    class_logits: Tensor
    """N x 5: curl families 1 to 4, then styled."""
    no_hair_logits: Tensor
    blur_logits: Tensor
    mask_logits: Tensor
    """N x 1 x H/8 x W/8."""
    hair_features: Tensor
    """N x FUSED_CHANNELS, pooled inside the mask."""
    feature_maps: FeatureMaps


def create_convolution(
    in_channels: int, out_channels: int, kernel_size: int, stride: int = 1, groups: int = 1
) -> nn.Sequential:
    """Return convolution, batch normalization and ReLU."""
    padding = kernel_size // 2 if stride == 1 else 0
    return nn.Sequential(
        nn.Identity() if stride == 1 else nn.ZeroPad2d(STRIDE_2_PADDING),
        nn.Conv2d(
            in_channels, out_channels, kernel_size, stride, padding, groups=groups, bias=False
        ),
        nn.BatchNorm2d(out_channels),
        nn.ReLU(inplace=True),
    )


class ResidualBlock(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        self.branch = create_convolution(channels, channels, 3)

    def forward(self, features: Tensor) -> Tensor:
        return features + self.branch(features)


class InvertedResidualBlock(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        expanded = 4 * channels
        normalization = nn.BatchNorm2d(channels)
        nn.init.constant_(normalization.weight, 0.2)
        self.branch = nn.Sequential(
            create_convolution(channels, expanded, 1),
            create_convolution(expanded, expanded, 3, groups=expanded),
            nn.Conv2d(expanded, channels, 1, bias=False),
            normalization,
        )

    def forward(self, features: Tensor) -> Tensor:
        return features + self.branch(features)


class Backbone(nn.Module):
    channel_counts = (80, 128, 192)

    def __init__(self) -> None:
        super().__init__()
        fine, middle, coarse = self.channel_counts
        self.to_stride_8 = nn.Sequential(
            create_convolution(3, 16, 3, stride=2),
            create_convolution(16, 48, 3, stride=2),
            ResidualBlock(48),
            create_convolution(48, fine, 3, stride=2),
            ResidualBlock(fine),
            ResidualBlock(fine),
        )
        self.to_stride_16 = nn.Sequential(
            create_convolution(fine, middle, 3, stride=2),
            *(InvertedResidualBlock(middle) for _ in range(3)),
        )
        self.to_stride_32 = nn.Sequential(
            create_convolution(middle, coarse, 3, stride=2),
            *(InvertedResidualBlock(coarse) for _ in range(4)),
        )

    def forward(self, images: Tensor) -> FeatureMaps:
        centered = images - images.mean((1, 2, 3), keepdim=True)
        deviation = (centered * centered).mean((1, 2, 3), keepdim=True).sqrt()
        fine = self.to_stride_8(centered / (deviation + 0.02))
        middle = self.to_stride_16(fine)
        return fine, middle, self.to_stride_32(middle)


class HairNetwork(nn.Module):
    """Heads on any backbone that returns FeatureMaps. Input: RGB in 0..1, sides in 32s."""

    def __init__(self, backbone: nn.Module, channel_counts: tuple[int, int, int]) -> None:
        super().__init__()
        self.backbone = backbone
        self.fusion = create_convolution(sum(channel_counts), FUSED_CHANNELS, 1)
        self.mask_context = create_convolution(FUSED_CHANNELS, MASK_CHANNELS, 1)
        self.mask_detail = create_convolution(channel_counts[0], MASK_CHANNELS, 1)
        self.mask_head = nn.Conv2d(MASK_CHANNELS, 1, 3, padding=1)
        self.dropout = nn.Dropout(0.15)
        self.class_head = nn.Linear(FUSED_CHANNELS, CLASS_COUNT)
        self.quality_head = nn.Linear(2 * FUSED_CHANNELS, 2)

    def forward(self, images: Tensor) -> Prediction:
        fine, middle, coarse = self.backbone(images)
        fused = self.fusion(
            torch.cat([functional.avg_pool2d(fine, 2), middle, _upsample(coarse)], 1)
        )
        mask_features = _upsample(self.mask_context(fused)) + self.mask_detail(fine)
        mask_logits = self.mask_head(mask_features).float()

        weights = functional.avg_pool2d(mask_logits.detach().sigmoid(), 2) ** 2 + 1e-3
        hair_features = (fused * weights).mean((2, 3)) / weights.mean((2, 3))
        all_features = torch.cat([hair_features, fused.mean((2, 3))], 1)
        quality_logits = self.quality_head(self.dropout(all_features)).float()
        return Prediction(
            class_logits=self.class_head(self.dropout(hair_features)).float(),
            no_hair_logits=quality_logits[:, 0],
            blur_logits=quality_logits[:, 1],
            mask_logits=mask_logits,
            hair_features=hair_features,
            feature_maps=(fine, middle, coarse),
        )


def _upsample(features: Tensor) -> Tensor:
    return functional.interpolate(features, scale_factor=2.0, mode="nearest")
