"""Loads the convolutional backbone of the PP-OCRv4 recogniser (Apache-2.0) from its ONNX file."""

from itertools import takewhile
from pathlib import Path

import onnx
import torch
from onnx import helper, numpy_helper
from torch import Tensor, nn
from torch.nn import functional

# PP-OCR expects inputs in [-1, 1]; contrast normalisation gives [-4, 4].
INPUT_SCALE = 0.3
# The source's last stage has 480 channels, for thousands of characters. Half suffice for 46.
MAX_CHANNELS = 240


class Shift(nn.Module):
    def __init__(self, offset: float) -> None:
        super().__init__()
        self.offset = offset

    def forward(self, features: Tensor) -> Tensor:
        return features.add_(self.offset)


class SqueezeExcitation(nn.Module):
    def __init__(self, reduction: nn.Conv2d, expansion: nn.Conv2d) -> None:
        super().__init__()
        self.gate = nn.Sequential(reduction, nn.ReLU(), expansion, nn.Hardsigmoid())

    def forward(self, features: Tensor) -> Tensor:
        return torch.mul(features, self.gate(functional.adaptive_avg_pool2d(features, 1)))


def create_convolution(node: onnx.NodeProto, weight: Tensor, bias: Tensor) -> nn.Conv2d:
    attributes = {item.name: helper.get_attribute_value(item) for item in node.attribute}
    weight, bias = weight[:MAX_CHANNELS, :MAX_CHANNELS], bias[:MAX_CHANNELS]
    group_count = min(attributes["group"], MAX_CHANNELS)
    output_channels, group_channels, kernel_size, _ = weight.shape
    convolution = nn.Conv2d(
        group_channels * group_count,
        output_channels,
        kernel_size,
        tuple(attributes["strides"]),
        kernel_size // 2,
        groups=group_count,
    )
    convolution.load_state_dict({"weight": weight, "bias": bias})
    return convolution


def load_backbone(onnx_path: Path) -> nn.Sequential:
    """Returns a greyscale network with `MAX_CHANNELS` output channels at stride (16, 4).

    The source graph surrounds each activation with scalar affine transforms. They are folded into
    the convolutions, except for shifts that precede zero padding or a gate.
    """
    graph = onnx.load(onnx_path).graph
    constants = {
        node.output[0]: torch.tensor(numpy_helper.to_array(node.attribute[0].t))
        for node in graph.node
        if node.op_type == "Constant"
    }
    operators = (node for node in graph.node if node.op_type != "Constant")
    nodes = list(takewhile(lambda node: node.op_type != "AveragePool", operators))
    operands = [[constants[name] for name in node.input if name in constants] for node in nodes]

    gain, bias, mean, variance = operands[1]
    gain = gain / (variance + 1e-5).sqrt()
    weight = INPUT_SCALE * operands[0][0].sum(1, keepdim=True) * gain.view(-1, 1, 1, 1)
    layers: list[nn.Module] = [create_convolution(nodes[0], weight, bias - mean * gain)]

    input_scale, input_shift = 1.0, 0.0
    index = 2
    while index < len(nodes):
        if nodes[index].op_type == "GlobalAveragePool":
            # GlobalAveragePool, Conv, Relu, Conv, HardSigmoid, Mul.
            weight, bias = operands[index + 1]
            reduction = create_convolution(nodes[index + 1], weight * input_scale, bias)
            expansion = create_convolution(nodes[index + 3], *operands[index + 3])
            layers += [Shift(input_shift / input_scale), SqueezeExcitation(reduction, expansion)]
            input_shift = 0
            index += 6
            continue

        # Conv, Mul, Add, four nodes of a hard swish, Mul, Add.
        (weight, bias), (scale,), (shift,) = operands[index : index + 3]
        if weight.shape[2] == 1:
            bias = bias + input_shift * weight.sum((1, 2, 3))
        elif input_shift:
            layers.append(Shift(input_shift / input_scale))
        convolution = create_convolution(
            nodes[index], weight * input_scale * scale, bias * scale + shift
        )
        layers += [convolution, nn.Hardswish()]
        input_scale, input_shift = operands[index + 7][0].item(), operands[index + 8][0].item()
        index += 9
    return nn.Sequential(*layers)
