"""Renders random wheels with their masks into one file of fixed-size records."""

import argparse
import multiprocessing
import time
from functools import cache
from pathlib import Path

import cv2
import numpy as np

from training.rendering.camera_response import apply_camera_response
from training.rendering.random_scene import sample_scene
from training.rendering.renderer import Renderer
from training.wheel.dataset import IMAGE_SIZE, RECORD_TYPE

# Reducing a larger picture anti-aliases it at less cost than a second pass.
RENDER_SIZE = 256


@cache
def get_process_renderer() -> Renderer:
    cv2.setNumThreads(1)
    return Renderer(RENDER_SIZE, RENDER_SIZE)


def render_record(seed: int) -> bytes:
    random = np.random.default_rng(seed)
    scene = sample_scene(random, RENDER_SIZE)
    rendering = get_process_renderer().render_scene(scene, pass_count=1)
    pixels = apply_camera_response(
        rendering.radiance, mean_level=random.uniform(0.27, 0.5), contrast=random.uniform(0.1, 0.9)
    )
    record = np.zeros((), RECORD_TYPE)
    size = (IMAGE_SIZE, IMAGE_SIZE)
    record["pixels"] = cv2.resize(pixels, size, interpolation=cv2.INTER_AREA)
    record["masks"] = np.round(
        255 * cv2.resize(rendering.masks, size, interpolation=cv2.INTER_AREA)
    )
    record["height_ratio"] = scene.tyre.height_ratio
    return record.tobytes()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--record-count", type=int, default=20_000)
    parser.add_argument("--first-seed", type=int, default=0)
    parser.add_argument("--timeout-seconds", type=float, default=float("inf"))
    parser.add_argument("--process-count", type=int, default=multiprocessing.cpu_count())
    arguments = parser.parse_args()

    seeds = range(arguments.first_seed, arguments.first_seed + arguments.record_count)
    deadline = time.monotonic() + arguments.timeout_seconds
    with (
        multiprocessing.get_context("spawn").Pool(arguments.process_count) as pool,
        arguments.output_path.open("wb") as output,
    ):
        for record in pool.imap(render_record, seeds):
            output.write(record)
            if time.monotonic() > deadline:
                break
        print(f"record_count={output.tell() // RECORD_TYPE.itemsize}")


if __name__ == "__main__":
    main()
