"""The three training stages: label the masks, fine-tune the teacher, distill the student."""

import logging
from collections.abc import Callable, Iterator
from dataclasses import dataclass

import torch
from torch import Tensor, nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from training.batches import Batch, sample_batch
from training.dataset import PhotoDataset
from training.losses import DistillationLoss, compute_label_loss
from training.network import Backbone, HairNetwork, Prediction

logger = logging.getLogger(__name__)

HEAD_LEARNING_RATE = 2e-3
# Relative to each channel's magnitude: see ScaledConvolution.
TEACHER_LEARNING_RATE = 1e-3
STUDENT_LEARNING_RATE = 5e-3
WEIGHT_DECAY = 0.05
WARMUP_FRACTION = 0.04
AVERAGING_INTERVAL = 10
AVERAGING_DECAY = 0.98
REPORT_COUNT = 4
INFERENCE_BATCH_SIZE = 64


@dataclass(frozen=True)
class Trainer:
    dataset: PhotoDataset
    held_out_dataset: PhotoDataset
    batch_size: int

    def label_masks(self, teacher: HairNetwork, step_count: int) -> None:
        """Fit the heads on the frozen teacher, then predict the masks that nobody drew."""
        teacher.backbone.requires_grad_(False)
        optimizer = _create_optimizer([(_get_head_parameters(teacher), HEAD_LEARNING_RATE)])
        self._fit_labels(teacher, optimizer, step_count)
        masks = [prediction.mask_logits.sigmoid() for prediction in _predict(teacher, self.dataset)]
        self.dataset.fill_missing_masks(torch.cat(masks))

    def fine_tune_teacher(self, teacher: HairNetwork, step_count: int) -> None:
        teacher.backbone.requires_grad_(True)
        optimizer = _create_optimizer(
            [
                (_get_head_parameters(teacher), HEAD_LEARNING_RATE),
                (list(teacher.backbone.parameters()), TEACHER_LEARNING_RATE),
            ]
        )
        self._fit_labels(teacher, optimizer, step_count)

    def distill_student(self, teacher: HairNetwork, step_count: int) -> HairNetwork:
        """Train a randomly initialized network and return the moving average of its weights."""
        student = HairNetwork(Backbone(), Backbone.channel_counts)
        distillation_loss = DistillationLoss()
        trained_modules = nn.ModuleList([student, distillation_loss])
        trained_modules.to(self.dataset.labels.device, memory_format=torch.channels_last)
        average = AveragedModel(student, multi_avg_fn=get_ema_multi_avg_fn(AVERAGING_DECAY))
        teacher.eval().requires_grad_(False)

        @torch.compile(mode="reduce-overhead", disable=not self.dataset.labels.is_cuda)
        def compute_loss(batch: Batch) -> Tensor:
            prediction = student(batch.images)
            label_loss = compute_label_loss(prediction, batch, class_weight=0.5)
            return label_loss + distillation_loss(prediction, teacher(batch.images), batch)

        optimizer = _create_optimizer([(list(trained_modules.parameters()), STUDENT_LEARNING_RATE)])
        for step in self._run_steps(student, optimizer, compute_loss, step_count):
            if step % AVERAGING_INTERVAL == 0:
                average.update_parameters(student)
        return average.module

    def _fit_labels(
        self, network: HairNetwork, optimizer: torch.optim.Optimizer, step_count: int
    ) -> None:
        def compute_loss(batch: Batch) -> Tensor:
            return compute_label_loss(network(batch.images), batch)

        for _ in self._run_steps(network, optimizer, compute_loss, step_count):
            pass

    def _run_steps(
        self,
        network: HairNetwork,
        optimizer: torch.optim.Optimizer,
        compute_loss: Callable[[Batch], Tensor],
        step_count: int,
    ) -> Iterator[int]:
        """Optimize with warm-up and cosine decay, yielding the number of each finished step."""
        scheduler = torch.optim.lr_scheduler.OneCycleLR(
            optimizer,
            [group["lr"] for group in optimizer.param_groups],
            total_steps=step_count,
            pct_start=WARMUP_FRACTION,
            cycle_momentum=False,
        )
        device_type = self.dataset.labels.device.type
        network.train()
        for step in range(1, step_count + 1):
            batch = sample_batch(self.dataset, self.batch_size)
            with torch.autocast(device_type, torch.bfloat16, enabled=device_type == "cuda"):
                loss = compute_loss(batch)
            optimizer.zero_grad()
            loss.backward()
            optimizer.step()
            scheduler.step()
            yield step
            if step % max(1, step_count // REPORT_COUNT) == 0:
                self._log_progress(network, step, loss.item())
                network.train()

    def _log_progress(self, network: HairNetwork, step: int, loss: float) -> None:
        logits = torch.cat([item.class_logits for item in _predict(network, self.held_out_dataset)])
        labels = self.held_out_dataset.labels
        family_logits, families = logits[labels < 4, :4], labels[labels < 4]
        logger.info(
            "step %d: loss %.3f, held-out family accuracy %.3f, cross-entropy %.3f",
            step,
            loss,
            (family_logits.argmax(1) == families).float().mean(),
            nn.functional.cross_entropy(family_logits, families),
        )


def _get_head_parameters(network: HairNetwork) -> list[nn.Parameter]:
    return [value for name, value in network.named_parameters() if not name.startswith("backbone.")]


def _create_optimizer(groups: list[tuple[list[nn.Parameter], float]]) -> torch.optim.Optimizer:
    """Return AdamW for (parameters, learning rate) pairs, without decay on biases and scales."""
    return torch.optim.AdamW(
        [
            {
                "params": [value for value in parameters if (value.dim() > 1) == is_decayed],
                "lr": learning_rate,
                "weight_decay": WEIGHT_DECAY if is_decayed else 0,
            }
            for parameters, learning_rate in groups
            for is_decayed in (True, False)
        ],
        betas=(0.9, 0.99),
        fused=True,
    )


@torch.no_grad()
def _predict(network: HairNetwork, dataset: PhotoDataset) -> Iterator[Prediction]:
    network.eval()
    for canvases in dataset.wide_canvases.split(INFERENCE_BATCH_SIZE):
        yield network(canvases[:, :3] / 255)
