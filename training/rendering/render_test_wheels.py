"""Renders the wheel pictures that the analysis tests read from test/fixtures/wheels."""

import argparse
from dataclasses import replace
from pathlib import Path

from training.rendering.render_samples import (
    JPEG_QUALITY,
    WHEEL_CAMERA,
    build_sound_scene,
    render_picture,
)
from training.rendering.renderer import Renderer
from training.rendering.scene import Scene

FIXTURE_WIDTH, FIXTURE_HEIGHT = 480, 640
BLACK = (0.015, 0.015, 0.015)


def build_fixture_scenes() -> dict[str, Scene]:
    scene = build_sound_scene()
    flat = replace(scene, tyre=replace(scene.tyre, deflection=0.068))
    black_rim = replace(scene.rim, colour=BLACK, face_colour=BLACK, lip_colour=BLACK, metallic=0.1)
    return {
        "flat": flat,
        "flat-from-above": replace(flat, camera=replace(WHEEL_CAMERA, position=(0.1, 0.6, 1.2))),
        "low-profile": replace(
            scene,
            tyre=replace(
                scene.tyre, rim_radius=0.262, shoulder_radius=0.012, sidewall_curvature=0.007
            ),
        ),
        "black-rim": replace(scene, rim=black_rim),
        "oblique": replace(scene, camera=replace(WHEEL_CAMERA, position=(-0.9, 0.2, 0.95))),
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    output_directory: Path = parser.parse_args().output_directory

    output_directory.mkdir(parents=True, exist_ok=True)
    renderer = Renderer(FIXTURE_WIDTH, FIXTURE_HEIGHT)
    for name, scene in build_fixture_scenes().items():
        picture = render_picture(renderer, scene, pass_count=2)
        picture.save(output_directory / f"{name}.jpg", quality=JPEG_QUALITY, optimize=True)


if __name__ == "__main__":
    main()
