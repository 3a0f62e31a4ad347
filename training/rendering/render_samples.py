"""Renders the sample pictures: python -m training.rendering.render_samples dev/samples"""

import argparse
import math
from dataclasses import replace
from pathlib import Path

import numpy as np
from PIL import Image, ImageFilter

from training.rendering.camera_response import apply_camera_response
from training.rendering.renderer import Renderer
from training.rendering.rim_map import RimDesign, Spoke, Vent, generate_rim_map
from training.rendering.scene import Body, Camera, Ground, Lighting, Rim, Scene, Tyre
from training.rendering.sidewall_map import Inscription, SidewallDesign, generate_sidewall_map
from training.rendering.tread_map import generate_tread_map

SAMPLE_WIDTH, SAMPLE_HEIGHT = 1200, 1600
JPEG_QUALITY = 80
STEERING_ANGLE = 1.0

DAYLIGHT = Lighting(
    (-0.35, 0.6, 0.7), (1.5, 1.48, 1.45), 0.1, sky_colour=(0.92, 1.02, 1.22), occlusion_exponent=1.7
)
WHEEL_CAMERA = Camera((-0.1, 0.17, 1.3), (-0.005, 0.02, 0.1), half_field_tangent=0.4)
SIDEWALL_CAMERA = Camera((0.01, 0.25, 0.56), (0, 0.245, 0.1), half_field_tangent=0.35, roll=0.06)
TREAD_CAMERA = Camera(
    position=(
        -0.72 * math.cos(STEERING_ANGLE + 0.06),
        0.13,
        0.72 * math.sin(STEERING_ANGLE + 0.06),
    ),
    target=(-0.3 * math.cos(STEERING_ANGLE), 0.03, 0.3 * math.sin(STEERING_ANGLE)),
    half_field_tangent=0.35,
    roll=0.02,
)


def design_sidewall(brand: str, size_and_service: str, dot_code: str) -> SidewallDesign:
    return SidewallDesign(
        inscriptions=(
            Inscription(size_and_service, 0, 0.53, 0.0165),
            Inscription(dot_code, 0, 0.235, 0.0085, stretch=1.1),
            Inscription(brand, -0.185, 0.53, 0.023, "800ExtraBold", stretch=1.35),
            Inscription(brand, 0.315, 0.53, 0.023, "800ExtraBold", stretch=1.35),
            Inscription("TOURING", 0.63, 0.53, 0.018, "800ExtraBold_Italic", stretch=1.3),
            Inscription("RADIAL TUBELESS", 0.155, 0.53, 0.007),
            Inscription("MAX PRESS 350 KPA", 0.42, 0.235, 0.0045),
            Inscription("TRACTION A  TEMPERATURE A", 0.72, 0.235, 0.0045),
        ),
        ring_fractions=(0.06, 0.1, 0.35, 0.71, 0.76),
        serrated_band=(0.36, 0.7),
    )


def build_sound_scene() -> Scene:
    tyre = Tyre(rim_radius=0.219, outer_radius=0.316, half_width=0.105, colour=(0.02, 0.02, 0.022))
    rim_design = RimDesign(
        sector_count=5,
        spokes=tuple(Spoke((0.2, 1), (side * 0.3, side * 0.17), (0.06, 0.042)) for side in (-1, 1)),
        hub_radius=0.36,
        outer_ring_radius=0.92,
    )
    sidewall_design = design_sidewall("MATADOR", "205/55R16 91V", "DOT 6Y8K P4RX 1424")
    return Scene(
        tyre=tyre,
        rim=Rim(rotation=0.5, metallic=0.78, roughness=0.38, disc_colour=(0.2, 0.2, 0.2)),
        body=Body(colour=(0.012, 0.035, 0.1), roughness=0.05),
        ground=Ground(colour=(0.11, 0.11, 0.11), grain_size=0.004),
        lighting=DAYLIGHT,
        camera=WHEEL_CAMERA,
        tread_map=generate_tread_map(np.random.default_rng(4), tyre, 1024),
        sidewall_map=generate_sidewall_map(sidewall_design, tyre, 512),
        rim_map=generate_rim_map(rim_design, tyre.rim_radius, 1536),
    )


def build_worn_scene() -> Scene:
    tyre = Tyre(
        rim_radius=0.206,
        outer_radius=0.311,
        half_width=0.1,
        shoulder_radius=0.026,
        groove_depth=0.0005,
        slot_depth=0.0009,
        cord_exposure=0.88,
        sidewall_dust=0.25,
        tread_dust=0.4,
    )
    trim_design = RimDesign(
        sector_count=7,
        spokes=(Spoke((0.2, 0.95), (math.pi / 7, math.pi / 7), (0.05, 0.09)),),
        vents=(Vent(0.68, 0.15, 0.16),),
        hub_radius=1,
        profile=(0.014, 0.014, 0.014, 0.013, 0.011, 0.008, -0.002),
        spoke_relief=0.008,
        lug_count=0,
    )
    sidewall_design = design_sidewall("MINERVA", "195/65R15 91H", "DOT 4B2E H7KW 0315")
    return Scene(
        tyre=tyre,
        rim=Rim(metallic=0.8, roughness=0.4, dirt=0.65, thickness=0.01),
        body=Body(colour=(0.13, 0.006, 0.009), roughness=0.1),
        ground=Ground(colour=(0.15, 0.14, 0.13), grain_size=0.0025, paving_size=(0.2, 0.1)),
        lighting=DAYLIGHT,
        camera=WHEEL_CAMERA,
        tread_map=generate_tread_map(np.random.default_rng(9), tyre, 1024),
        sidewall_map=generate_sidewall_map(sidewall_design, tyre, 512),
        rim_map=generate_rim_map(trim_design, tyre.rim_radius, 1536),
        noise_offset=17,
    )


def compose_views(scene: Scene) -> dict[str, Scene]:
    return {
        "tread": replace(scene, camera=TREAD_CAMERA, steering_angle=STEERING_ANGLE),
        "sidewall": replace(scene, camera=SIDEWALL_CAMERA),
        "wheel": scene,
    }


def render_picture(renderer: Renderer, scene: Scene, pass_count: int) -> Image.Image:
    radiance = renderer.render_scene(scene, pass_count).radiance
    picture = Image.fromarray(apply_camera_response(radiance, mean_level=0.37, contrast=0.55))
    return picture.filter(ImageFilter.UnsharpMask(radius=1.5, percent=50, threshold=2))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--pass-count", type=int, default=4)
    arguments = parser.parse_args()

    renderer = Renderer(SAMPLE_WIDTH, SAMPLE_HEIGHT)
    for sample_name, scene in (("sound", build_sound_scene()), ("worn", build_worn_scene())):
        sample_directory = arguments.output_directory / sample_name
        sample_directory.mkdir(parents=True, exist_ok=True)
        for step, view in compose_views(scene).items():
            picture = render_picture(renderer, view, arguments.pass_count)
            picture.save(sample_directory / f"{step}.jpg", quality=JPEG_QUALITY, optimize=True)


if __name__ == "__main__":
    main()
