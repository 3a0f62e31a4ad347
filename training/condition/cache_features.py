"""Draws augmented crops from labelled directories and caches their backbone features."""

import argparse
from pathlib import Path

import cv2
import numpy as np
import onnxruntime

from training.condition.crop_configs import CROP_CONFIGS
from training.condition.defect_dataset import DefectDataset, load_grey_images
from training.condition.defect_network import FeatureEncoder
from training.condition.export_defects import export_dense_network
from training.condition.feature_cache import NO_FOLD, CachedCrops, encode_features, save_crops
from training.condition.photos import read_training_photos


def encode_crop(
    session: onnxruntime.InferenceSession, dataset: DefectDataset, index: int
) -> CachedCrops:
    pixels, labels = dataset[index]
    middle_features, late_features = session.run(None, {"pixels": pixels[np.newaxis]})
    photo = dataset.photos[dataset.photo_indices[index]]
    # Thresholds are set on real photos, so rendered ones are never held out.
    fold_index = NO_FOLD if photo.source.startswith("rendered-") else photo.fold_index
    return CachedCrops(
        encode_features(middle_features),
        encode_features(late_features),
        labels[np.newaxis],
        np.array([fold_index], np.int8),
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("cache_directory", type=Path)
    parser.add_argument("photo_directories", type=Path, nargs="+")
    arguments = parser.parse_args()

    cv2.setNumThreads(0)
    arguments.cache_directory.mkdir(parents=True, exist_ok=True)
    photos = [
        photo
        for directory in arguments.photo_directories
        for photo in read_training_photos(directory)
    ]
    # The int8 backbone is faster, and the heads learn to tolerate its rounding.
    model_path = arguments.cache_directory / "features.onnx"
    export_dense_network(FeatureEncoder(), photos, model_path, ["middle", "late"])
    session = onnxruntime.InferenceSession(model_path)
    images = load_grey_images(photos)
    for config in CROP_CONFIGS:
        dataset = DefectDataset(photos, images, config, seed=0)
        crops = [encode_crop(session, dataset, index) for index in range(len(dataset))]
        fields = (np.concatenate(values) for values in zip(*crops, strict=True))
        save_crops(arguments.cache_directory, config, CachedCrops(*fields))


if __name__ == "__main__":
    main()
