"""The training stages: fit heads on the teacher, label the masks, distill the student."""

import logging
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from typing import Any

import numpy as np
import torch
from PIL import Image
from torch import nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn
from torch.utils.data import DataLoader

from training.batches import Batch, BatchSampler, stack_images
from training.losses import DistillationLoss, compute_label_loss
from training.network import FeatureMaps, HairNetwork, Heads, Prediction
from training.photos import MASK_SIZE, TrainingPhoto
from training.teacher import TeacherBackbone

logger = logging.getLogger(__name__)

PEAK_LEARNING_RATE = 3e-3
WEIGHT_DECAY = 0.08
AVERAGING_INTERVAL = 10
AVERAGING_DECAY = 0.97
LOG_INTERVAL = 100
SNAPSHOT_INTERVAL = 1000
TEACHER_INPUT_SIZE = 160
MASK_INPUT_SIZE = 224


@dataclass(frozen=True)
class Schedule:
    """Warm-up and a constant learning rate on small inputs, then linear decay on larger ones."""

    constant_steps: int
    decay_steps: int
    warmup_steps: int = 100

    @property
    def step_count(self) -> int:
        return self.constant_steps + self.decay_steps

    def get_learning_rate(self, step: int) -> float:
        remaining_share = (self.step_count - step) / self.decay_steps
        return PEAK_LEARNING_RATE * min((step + 1) / self.warmup_steps, 1, remaining_share)

    def get_input_size(self, step: int) -> int:
        if step < self.constant_steps:
            return 128
        return 160 if step < self.constant_steps + self.decay_steps / 2 else 192


@dataclass(frozen=True)
class Trainer:
    photos: Sequence[TrainingPhoto]
    teacher_backbone: TeacherBackbone
    seed: int

    def fit_teacher_heads(self, step_count: int) -> Heads:
        sampler = BatchSampler(self.photos)

        def prepare_step(step: int) -> tuple[Batch, FeatureMaps]:
            rng = np.random.default_rng([self.seed, 0, step])
            batch = sampler.sample_batch(TEACHER_INPUT_SIZE, rng)
            return batch, self.teacher_backbone.extract_features(batch.images)

        heads = Heads(TeacherBackbone.channel_counts).to(memory_format=torch.channels_last)
        optimizer = ScheduledOptimizer(heads, Schedule(0, step_count, warmup_steps=10))
        for batch, feature_maps in _prefetch_steps(prepare_step, step_count):
            optimizer.minimize(compute_label_loss(heads(feature_maps), batch))
        return heads.eval().requires_grad_(False)

    def label_masks(self, teacher_heads: Heads) -> None:
        """Give each photo that has no drawn mask the teacher's."""
        for photo in self.photos:
            if photo.mask is None:
                images = stack_images([photo.image.resize((MASK_INPUT_SIZE, MASK_INPUT_SIZE))])
                logits = teacher_heads(self.teacher_backbone.extract_features(images)).mask_logits
                mask = Image.fromarray((logits[0, 0].sigmoid() * 255).byte().numpy())
                photo.mask = mask.resize((MASK_SIZE, MASK_SIZE))

    def distill_student(self, teacher_heads: Heads, schedule: Schedule) -> Iterator[HairNetwork]:
        """Train from random initialization, yielding snapshots of the weights' moving average."""
        sampler = BatchSampler(self.photos)

        def prepare_step(step: int) -> tuple[Batch, Prediction]:
            rng = np.random.default_rng([self.seed, 1, step])
            batch = sampler.sample_batch(schedule.get_input_size(step), rng)
            return batch, teacher_heads(self.teacher_backbone.extract_features(batch.images))

        torch.manual_seed(self.seed)
        student, distillation_loss = HairNetwork(), DistillationLoss()
        modules = nn.ModuleList([student, distillation_loss]).to(memory_format=torch.channels_last)
        optimizer = ScheduledOptimizer(modules, schedule)
        average = AveragedModel(
            student, multi_avg_fn=get_ema_multi_avg_fn(AVERAGING_DECAY), use_buffers=True
        )
        for batch, teacher_prediction in _prefetch_steps(prepare_step, schedule.step_count):
            prediction = student(batch.images)
            optimizer.minimize(
                compute_label_loss(prediction, batch)
                + distillation_loss(prediction, teacher_prediction, batch)
            )
            if optimizer.step % AVERAGING_INTERVAL == 0:
                average.update_parameters(student)
            if optimizer.step % SNAPSHOT_INTERVAL == 0 or optimizer.step == schedule.step_count:
                yield average.module


class ScheduledOptimizer:
    """AdamW that follows a Schedule. Biases and normalization scales do not decay."""

    def __init__(self, module: nn.Module, schedule: Schedule) -> None:
        weights = [value for value in module.parameters() if value.dim() > 1]
        others = [value for value in module.parameters() if value.dim() == 1]
        self.optimizer = torch.optim.AdamW(
            [{"params": weights}, {"params": others, "weight_decay": 0}],
            weight_decay=WEIGHT_DECAY,
            betas=(0.9, 0.99),
            fused=True,
        )
        self.schedule = schedule
        self.step = 0

    def minimize(self, loss: torch.Tensor) -> None:
        for group in self.optimizer.param_groups:
            group["lr"] = self.schedule.get_learning_rate(self.step)
        self.optimizer.zero_grad()
        loss.backward()
        self.optimizer.step()
        self.step += 1
        if self.step % LOG_INTERVAL == 0:
            logger.info("Step %d: loss %.3f", self.step, loss.item())


def _prefetch_steps(prepare_step: Callable[[int], Any], step_count: int) -> DataLoader:
    """Run `prepare_step` for each step in a second process, while this one trains."""
    return DataLoader(
        range(step_count),
        batch_size=None,
        collate_fn=prepare_step,
        num_workers=1,
        prefetch_factor=8,
        multiprocessing_context="fork",
    )
