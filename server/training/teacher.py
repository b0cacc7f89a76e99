"""Loads the ImageNet MobileNetV2 that teaches during training. None of its weights ship."""

from pathlib import Path

import onnx
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.network import STRIDE_2_PADDING, FeatureMaps


class ScaledConvolution(nn.Module):
    """A convolution whose trainable weights are relative to each output channel's magnitude.

    Batch normalization is folded into the teacher's weights, so their magnitudes differ by orders
    between channels, and one learning rate would not suit them all.
    """

    scale: Tensor

    def __init__(self, weight: Tensor, bias: Tensor, stride: int, groups: int) -> None:
        super().__init__()
        self.register_buffer("scale", weight.square().mean((1, 2, 3), keepdim=True).sqrt() + 1e-8)
        self.weight = nn.Parameter(weight / self.scale)
        self.bias = nn.Parameter(bias)
        self.stride = stride
        self.groups = groups

    def forward(self, features: Tensor) -> Tensor:
        padding = self.weight.shape[-1] // 2 if self.stride == 1 else 0
        return functional.conv2d(
            features, self.weight * self.scale, self.bias, self.stride, padding, groups=self.groups
        )


class TeacherBackbone(nn.Module):
    """Runs the ONNX graph in PyTorch, so that it can be fine-tuned."""

    channel_counts = (192, 576, 1280)

    def __init__(self, model_path: Path) -> None:
        super().__init__()
        graph = onnx.load(model_path).graph
        weights = {
            initializer.name: torch.tensor(onnx.numpy_helper.to_array(initializer))
            for initializer in graph.initializer
        }
        self.input_name = graph.input[0].name
        self.output_names = [output.name for output in graph.output]
        self.nodes = [
            (node.op_type, list(node.input), node.output[0])
            for node in graph.node
            if node.op_type in ("Conv", "Clip", "Add", "Pad")
        ]
        self.convolutions = nn.ModuleList(
            _create_convolution(node, weights) for node in graph.node if node.op_type == "Conv"
        )

    def forward(self, images: Tensor) -> FeatureMaps:
        values = {self.input_name: images * 2 - 1}
        convolutions = iter(self.convolutions)
        for operator, input_names, output_name in self.nodes:
            value = values[input_names[0]]
            if operator == "Conv":
                value = next(convolutions)(value)
            elif operator == "Clip":
                value = functional.relu6(value)
            elif operator == "Add":
                value = value + values[input_names[1]]
            else:
                value = functional.pad(value, STRIDE_2_PADDING)
            values[output_name] = value
        fine, middle, coarse = (values[name] for name in self.output_names)
        return fine, middle, coarse


def _create_convolution(node: onnx.NodeProto, weights: dict[str, Tensor]) -> ScaledConvolution:
    attributes = {item.name: onnx.helper.get_attribute_value(item) for item in node.attribute}
    return ScaledConvolution(
        weights[node.input[1]],
        weights[node.input[2]],
        attributes["strides"][0],
        attributes["group"],
    )
