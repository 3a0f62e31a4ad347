"""Exports a checkpoint to ONNX: the detector as int8, the recogniser as float32."""

import argparse
import random
from pathlib import Path

import numpy as np
import torch
from torch import nn
from torch.utils.data import DataLoader

from training.common.onnx_export import export_quantised_model
from training.markings.batches import BatchRenderer
from training.markings.config import CROP_HEIGHT_PX, CROP_WIDTH_PX
from training.markings.dataset import SidewallDataset
from training.markings.networks import build_network

CALIBRATION_CANVAS_COUNT = 12


def export_detector(network: nn.Module, data_directory: Path, output_path: Path) -> None:
    random.seed(0)
    np.random.seed(0)
    torch.manual_seed(0)
    dataset = SidewallDataset(data_directory / "fonts")
    samples = next(iter(DataLoader(dataset, CALIBRATION_CANVAS_COUNT)))
    photos, _ = BatchRenderer(data_directory).render_photos(samples)
    export_quantised_model(
        network,
        list(photos[:, None]),
        output_path,
        input_name="image",
        output_names=["output"],
        dynamic_input_axes={2: "height", 3: "width"},
    )


def export_recogniser(network: nn.Module, output_path: Path) -> None:
    torch.onnx.export(
        network.eval(),
        (torch.zeros(1, 1, CROP_HEIGHT_PX, CROP_WIDTH_PX),),
        output_path,
        input_names=["image"],
        output_names=["output"],
        dynamic_axes={"image": {3: "width"}, "output": {1: "frame_count"}},
        opset_version=17,
        dynamo=False,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=["detector", "recogniser"])
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()

    network = build_network(arguments.network, arguments.data_directory)
    network.load_state_dict(torch.load(arguments.checkpoint_path))
    output_path = arguments.output_directory / f"text-{arguments.network}.onnx"
    if arguments.network == "detector":
        export_detector(network, arguments.data_directory, output_path)
    else:
        export_recogniser(network, output_path)


if __name__ == "__main__":
    main()
