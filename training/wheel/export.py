"""Exports a checkpoint of the wheel network as the ONNX file that the analysis loads."""

import argparse
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper
from torch import Tensor, nn

from training.wheel.dataset import IMAGE_SIZE
from training.wheel.network import CLASS_COUNT, WheelNetwork

MIN_COMPRESSED_WEIGHT_COUNT = 16_000


class InferenceNetwork(nn.Module):
    """Takes interleaved 8-bit RGB and returns probabilities."""

    def __init__(self, network: WheelNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        logits, deflection = self.network(pixels.permute(0, 3, 1, 2).float() / 255)
        classes = logits[:, :CLASS_COUNT].softmax(1)
        ratio_and_error = torch.cat([deflection[:, :1], deflection[:, 1:].exp()], 1)
        return classes[:, 0], classes[:, 1], logits[:, CLASS_COUNT].sigmoid(), ratio_and_error


def compress_weights(model: onnx.ModelProto) -> None:
    """Stores large kernels as int8 with per-channel scales; ONNX Runtime expands them on load.

    Activations stay float32 because the deflection estimate needs sub-pixel precision.
    """
    for initialiser in list(model.graph.initializer):
        weights = numpy_helper.to_array(initialiser)
        if weights.size < MIN_COMPRESSED_WEIGHT_COUNT:
            continue
        name = initialiser.name
        input_axes = tuple(range(1, weights.ndim))
        scales = np.maximum(np.abs(weights).max(axis=input_axes, keepdims=True), 1e-8) / 127
        levels = np.round(weights / scales).astype(np.int8)
        initialiser.CopyFrom(numpy_helper.from_array(levels, f"{name}.int8"))
        model.graph.initializer.append(numpy_helper.from_array(scales, f"{name}.scales"))
        cast = helper.make_node(
            "Cast", [f"{name}.int8"], [f"{name}.levels"], to=onnx.TensorProto.FLOAT
        )
        multiply = helper.make_node("Mul", [f"{name}.levels", f"{name}.scales"], [name])
        model.graph.node.insert(0, multiply)
        model.graph.node.insert(0, cast)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("model_path", type=Path)
    arguments = parser.parse_args()

    network = WheelNetwork()
    network.load_state_dict(torch.load(arguments.checkpoint_path))
    torch.onnx.export(
        InferenceNetwork(network).eval(),
        (torch.zeros((1, IMAGE_SIZE, IMAGE_SIZE, 3), dtype=torch.uint8),),
        arguments.model_path,
        input_names=["pixels"],
        output_names=["rim", "sidewall", "disc", "deflection"],
        opset_version=17,
        dynamo=False,
    )
    model = onnx.load(arguments.model_path)
    compress_weights(model)
    onnx.save(model, arguments.model_path)


if __name__ == "__main__":
    main()
