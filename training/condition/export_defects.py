"""Joins the encoder and trained heads into the int8 ONNX file that the analysis loads."""

import argparse
from collections.abc import Sequence
from pathlib import Path

import torch
from torch import nn

from training.common.onnx_export import export_quantised_model
from training.condition.crop_configs import OVERVIEW_CROPS
from training.condition.defect_dataset import DefectDataset, load_grey_images
from training.condition.defect_network import DefectHead, DefectNetwork
from training.condition.photos import Photo, read_training_photos

CALIBRATION_CROP_COUNT = 48


def export_dense_network(
    network: nn.Module, photos: Sequence[Photo], output_path: Path, output_names: Sequence[str]
) -> None:
    photos = photos[::20]
    crops = DefectDataset(photos, load_grey_images(photos), OVERVIEW_CROPS, seed=0)
    export_quantised_model(
        network,
        [torch.from_numpy(crops[index][0]).unsqueeze(0) for index in range(CALIBRATION_CROP_COUNT)],
        output_path,
        input_name="pixels",
        output_names=output_names,
        dynamic_input_axes={2: "height", 3: "width"},
    )


def load_head(weights_path: Path) -> DefectHead:
    head = DefectHead()
    head.load_state_dict(torch.load(weights_path))
    return head


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_directory", type=Path)
    parser.add_argument("--weights", type=Path, nargs="+", required=True)
    parser.add_argument("--output", type=Path, default=Path("analysis/models/defects.onnx"))
    arguments = parser.parse_args()

    network = DefectNetwork([load_head(path) for path in arguments.weights])
    photos = read_training_photos(arguments.photo_directory)
    export_dense_network(network, photos, arguments.output, ["logits"])


if __name__ == "__main__":
    main()
