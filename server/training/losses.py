"""Losses against the labels and against the teacher."""

from torch import Tensor, nn
from torch.nn import functional

from training.batches import Batch
from training.manifest import LABELS
from training.network import CLASS_COUNT, Backbone, Prediction
from training.teacher import TeacherBackbone

NO_HAIR_INDEX = LABELS.index("no_hair")
LABEL_SMOOTHING = 0.05
MASK_WEIGHT = 2.0
SOFT_TARGET_TEMPERATURE = 2.0
SOFT_TARGET_WEIGHT = 2.0
FEATURE_WEIGHT = 2.0


def compute_label_loss(prediction: Prediction, batch: Batch) -> Tensor:
    is_no_hair = (batch.labels == NO_HAIR_INDEX).float()
    class_losses = functional.cross_entropy(
        prediction.class_logits,
        batch.labels.clamp(max=CLASS_COUNT - 1),
        reduction="none",
        label_smoothing=LABEL_SMOOTHING,
    )
    mask_losses = functional.binary_cross_entropy_with_logits(
        prediction.mask_logits, batch.masks, reduction="none"
    ).mean((1, 2, 3))
    return (
        (class_losses * _get_class_weights(batch)).mean()
        + MASK_WEIGHT * (mask_losses * batch.has_mask).mean()
        + functional.binary_cross_entropy_with_logits(prediction.no_hair_logits, is_no_hair)
        + functional.binary_cross_entropy_with_logits(prediction.blur_logits, batch.is_blurry)
    )


class DistillationLoss(nn.Module):
    """Matches the teacher's class probabilities and its features at strides 16 and 32."""

    def __init__(self) -> None:
        super().__init__()
        self.adapters = nn.ModuleList(
            nn.Conv2d(Backbone.channel_counts[level], TeacherBackbone.channel_counts[level], 1)
            for level in (1, 2)
        )

    def forward(self, student: Prediction, teacher: Prediction, batch: Batch) -> Tensor:
        class_losses = functional.kl_div(
            (student.class_logits / SOFT_TARGET_TEMPERATURE).log_softmax(1),
            (teacher.class_logits / SOFT_TARGET_TEMPERATURE).softmax(1),
            reduction="none",
        ).sum(1)
        loss = SOFT_TARGET_WEIGHT * (class_losses * _get_class_weights(batch)).mean()
        for adapter, features, target in zip(
            self.adapters, student.feature_maps[1:], teacher.feature_maps[1:], strict=True
        ):
            error = functional.mse_loss(functional.leaky_relu(adapter(features), 0.05), target)
            loss = loss + FEATURE_WEIGHT * error / target.square().mean()
        return loss


def _get_class_weights(batch: Batch) -> Tensor:
    """Only sharp photos of hair teach the class."""
    return (batch.labels != NO_HAIR_INDEX) * (1 - batch.is_blurry)
