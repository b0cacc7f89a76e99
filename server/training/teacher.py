"""The frozen ImageNet MobileNetV2 that teaches during training. None of its weights ship."""

from pathlib import Path

import numpy as np
import onnxruntime
import torch
from torch import Tensor

from training.network import FeatureMaps


class TeacherBackbone:
    channel_counts = (192, 576, 1280)

    def __init__(self, model_path: Path) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        self.session = onnxruntime.InferenceSession(model_path, options)

    def extract_features(self, images: Tensor) -> FeatureMaps:
        # One image at a time keeps the activations in the processor's cache.
        outputs = [
            self.session.run(None, {"x": image.numpy()})
            for image in (images * 2 - 1).contiguous().split(1)
        ]
        fine, middle, coarse = (
            torch.from_numpy(np.concatenate(maps)).contiguous(memory_format=torch.channels_last)
            for maps in zip(*outputs, strict=True)
        )
        return fine, middle, coarse
