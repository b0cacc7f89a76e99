"""Writes the trained network as ONNX."""

from pathlib import Path

import numpy as np
import onnx
import torch
from torch import Tensor, nn

from training.network import HairNetwork

OUTPUT_NAMES = ("hair_features", "no_hair_logits", "blur_logits", "mask_logits")
MIN_HALF_PRECISION_SIZE = 1024


class ExportedNetwork(nn.Module):
    def __init__(self, network: HairNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, images: Tensor) -> tuple[Tensor, ...]:
        prediction = self.network(images)
        return tuple(getattr(prediction, name) for name in OUTPUT_NAMES)


def export_network(network: HairNetwork, model_path: Path) -> None:
    module = ExportedNetwork(network).to("cpu", memory_format=torch.contiguous_format).eval()
    program = torch.onnx.export(
        module,
        (torch.rand(1, 3, 256, 320),),
        input_names=["images"],
        output_names=OUTPUT_NAMES,
        dynamic_shapes=[
            {2: 32 * torch.export.Dim("rows", min=2), 3: 32 * torch.export.Dim("columns", min=2)}
        ],
        opset_version=18,
        verbose=False,
    )
    model = program.model_proto
    _remove_metadata(model.graph)
    _store_weights_as_float16(model.graph)
    onnx.checker.check_model(model)
    onnx.save(model, model_path)


def _remove_metadata(graph: onnx.GraphProto) -> None:
    """Drop the exporter's stack traces, which hold paths of the training machine."""
    for item in (graph, *graph.node, *graph.input, *graph.output, *graph.initializer):
        item.ClearField("metadata_props")
    graph.ClearField("value_info")


def _store_weights_as_float16(graph: onnx.GraphProto) -> None:
    """Halve the file. onnxruntime folds the casts when it loads, and computes in float32."""
    for initializer in graph.initializer:
        weights = onnx.numpy_helper.to_array(initializer)
        if weights.size >= MIN_HALF_PRECISION_SIZE:
            name, stored_name = initializer.name, f"{initializer.name}.float16"
            initializer.CopyFrom(
                onnx.numpy_helper.from_array(weights.astype(np.float16), stored_name)
            )
            cast = onnx.helper.make_node("Cast", [stored_name], [name], to=onnx.TensorProto.FLOAT)
            graph.node.insert(0, cast)
