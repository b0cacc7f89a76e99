"""Losses against the labels and against the teacher."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.batches import Batch
from training.dataset import NO_HAIR_INDEX
from training.network import Backbone, Prediction
from training.teacher import TeacherBackbone

LABEL_SMOOTHING = 0.05
MASK_WEIGHT = 2.0
DISTILLATION_TEMPERATURE = 2.0
FEATURE_WEIGHT = 3.0


def compute_label_loss(prediction: Prediction, batch: Batch, class_weight: float = 1.0) -> Tensor:
    no_hair_targets = batch.label_probabilities[:, NO_HAIR_INDEX]
    class_targets = batch.label_probabilities[:, :NO_HAIR_INDEX]
    smoothed_targets = class_targets.lerp(class_targets.mean(1, keepdim=True), LABEL_SMOOTHING)
    class_losses = -(smoothed_targets * prediction.class_logits.log_softmax(1)).sum(1)
    mask_losses = functional.binary_cross_entropy_with_logits(
        prediction.mask_logits, batch.masks, reduction="none"
    ).mean((1, 2, 3))
    return (
        class_weight * (class_losses * (1 - batch.is_blurry)).mean()
        + MASK_WEIGHT * (mask_losses * batch.has_mask).mean()
        + functional.binary_cross_entropy_with_logits(prediction.no_hair_logits, no_hair_targets)
        + functional.binary_cross_entropy_with_logits(prediction.blur_logits, batch.is_blurry)
    )


class DistillationLoss(nn.Module):
    """Matches the teacher's class probabilities and, through linear adapters, its features."""

    def __init__(self) -> None:
        super().__init__()
        self.adapters = nn.ModuleList(
            nn.Conv2d(student_channels, teacher_channels, 1)
            for student_channels, teacher_channels in zip(
                Backbone.channel_counts, TeacherBackbone.channel_counts, strict=True
            )
        )

    def forward(self, student: Prediction, teacher: Prediction, batch: Batch) -> Tensor:
        class_losses = functional.kl_div(
            (student.class_logits / DISTILLATION_TEMPERATURE).log_softmax(1),
            (teacher.class_logits / DISTILLATION_TEMPERATURE).softmax(1),
            reduction="none",
        ).sum(1)
        hair_weights = 1 - batch.label_probabilities[:, NO_HAIR_INDEX]
        feature_losses = [
            _compute_feature_loss(adapter(student_features), teacher_features)
            for adapter, student_features, teacher_features in zip(
                self.adapters, student.feature_maps, teacher.feature_maps, strict=True
            )
        ]
        return (
            DISTILLATION_TEMPERATURE**2 * (class_losses * hair_weights).mean()
            + FEATURE_WEIGHT * torch.stack(feature_losses).sum()
        )


def _compute_feature_loss(adapted: Tensor, target: Tensor) -> Tensor:
    """Return the squared error after ReLU, as a fraction of the target's variance."""
    # Where the teacher's unit is inactive, any negative value is a correct prediction.
    error = torch.where(target > 0, adapted - target, adapted.relu())
    return (error * error).mean(dtype=torch.float32) / target.var().float()
