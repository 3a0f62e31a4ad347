"""Writes a labelled directory of path-traced treads, sidewalls and wheels."""

import argparse
from concurrent.futures import ProcessPoolExecutor
from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from training.condition.imaging import FloatImage
from training.condition.photos import Box, Photo, write_training_photos
from training.condition.synthesis.tyre_scenes import (
    sample_bodywork_scene,
    sample_sidewall_scene,
    sample_tread_scene,
    sample_wheel_scene,
)
from training.rendering.camera_response import apply_camera_response
from training.rendering.renderer import Renderer
from training.rendering.scene import Scene

TREAD_MASK_CHANNEL = 2
SCENE_SAMPLERS = {
    "tread": sample_tread_scene,
    "sidewall": sample_sidewall_scene,
    "wheel": sample_wheel_scene,
    "other": sample_bodywork_scene,
}
VIEW_LABEL_CYCLE = (
    *[("tread", "sound")] * 7,
    *[("tread", "worn")] * 4,
    *[("sidewall", "sound")] * 2,
    *[("sidewall", "bulge")] * 2,
    *[("wheel", "sound")] * 2,
    ("wheel", "bulge"),
    ("other", "not-a-tyre"),
)


def compute_tread_box(masks: FloatImage) -> Box:
    is_tread = masks[..., TREAD_MASK_CHANNEL] > 0.5
    left, top, width, height = np.array(cv2.boundingRect(is_tread.astype(np.uint8))) / len(masks)
    return Box("worn", left, top, left + width, top + height)


def compute_bulge_box(scene: Scene) -> Box:
    camera, tyre = scene.camera, scene.tyre
    forward = np.subtract(camera.target, camera.position)
    right = np.cross(forward, (0, 1, 0))
    axes = np.array([right, np.cross(forward, right), forward])
    offset = np.subtract((*tyre.blister_centre, tyre.half_width), camera.position)
    x, y, depth = axes @ offset / np.linalg.norm(axes, axis=1)
    frame_side = 2 * depth * camera.half_field_tangent
    centre = complex(x, y) * np.exp(-1j * camera.roll) / frame_side + complex(0.5, 0.5)
    radius = 1.2 * max(tyre.blister_size) / frame_side
    left, top = centre.real - radius, centre.imag - radius
    return Box("bulge", left, top, left + 2 * radius, top + 2 * radius)


def render_photos(
    indices: range, side_px: int, pass_count: int, output_directory: Path
) -> list[Photo]:
    renderer = Renderer(side_px, side_px)
    photos = []
    for index in indices:
        rng = np.random.default_rng((side_px, index))
        view, label = VIEW_LABEL_CYCLE[index % len(VIEW_LABEL_CYCLE)]
        scene = SCENE_SAMPLERS[view](label != "sound", rng)
        rendering = renderer.render_scene(scene, pass_count)
        is_tread_hidden = rendering.masks[..., TREAD_MASK_CHANNEL].mean() < 0.15
        is_wheel_visible = rendering.masks[..., : TREAD_MASK_CHANNEL + 1].mean() > 0.002
        if (view == "tread" and is_tread_hidden) or (view == "other" and is_wheel_visible):
            continue

        boxes: tuple[Box, ...] = ()
        if label == "worn":
            boxes = (compute_tread_box(rendering.masks),)
        elif label == "bulge":
            boxes = (compute_bulge_box(scene),)
        path = output_directory / f"{index}.webp"
        pixels = apply_camera_response(rendering.radiance, rng.uniform(0.33, 0.55), rng.random())
        Image.fromarray(pixels).save(path, quality=70)
        photos.append(Photo(path, f"rendered-{view}", view, label, f"rendered-{index}", boxes))
    return photos


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--count", type=int, default=600)
    parser.add_argument("--side-px", type=int, default=320)
    parser.add_argument("--passes", type=int, default=2)
    parser.add_argument("--workers", type=int, default=1)
    arguments = parser.parse_args()

    cv2.setNumThreads(0)
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    with ProcessPoolExecutor(arguments.workers) as executor:
        futures = [
            executor.submit(
                render_photos,
                range(worker_index, arguments.count, arguments.workers),
                arguments.side_px,
                arguments.passes,
                arguments.output_directory,
            )
            for worker_index in range(arguments.workers)
        ]
    photos = [photo for future in futures for photo in future.result()]
    write_training_photos(arguments.output_directory, photos)


if __name__ == "__main__":
    main()
