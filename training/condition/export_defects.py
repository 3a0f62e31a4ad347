"""Averages and quantises trained defect weights into the ONNX file that the analysis loads."""

import argparse
from pathlib import Path

import torch

from training.common.onnx_export import export_quantised_model
from training.condition.defect_dataset import DefectDataset
from training.condition.defect_network import DefectNetwork
from training.condition.photos import read_training_photos
from training.condition.train_defects import SOURCE_WEIGHTS

CALIBRATION_CROP_COUNT = 48


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_directory", type=Path)
    parser.add_argument("--weights", type=Path, nargs="+", required=True)
    parser.add_argument("--output", type=Path, default=Path("analysis/models/defects.onnx"))
    arguments = parser.parse_args()

    network = DefectNetwork()
    network.load_mean_weights(arguments.weights)
    photos = read_training_photos(arguments.photo_directory)[::20]
    crops = DefectDataset(photos, SOURCE_WEIGHTS, CALIBRATION_CROP_COUNT, seed=0)
    export_quantised_model(
        network,
        [torch.from_numpy(crops[index][0]).unsqueeze(0) for index in range(len(crops))],
        arguments.output,
        input_name="pixels",
        output_names=["logits"],
        dynamic_input_axes={2: "height", 3: "width"},
    )


if __name__ == "__main__":
    main()
