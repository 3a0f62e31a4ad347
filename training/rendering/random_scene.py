"""Random surroundings and viewpoints for a wheel."""

import math

from numpy.random import Generator

from training.rendering.random_wheel import (
    sample_grey,
    sample_log_uniform,
    sample_paint,
    sample_rim,
    sample_rim_design,
    sample_sidewall_design,
    sample_tyre,
)
from training.rendering.rim_map import generate_rim_map
from training.rendering.scene import Body, Camera, Ground, Lighting, Scene, Tyre
from training.rendering.sidewall_map import generate_sidewall_map
from training.rendering.tread_map import generate_tread_map


def sample_body(random: Generator, tyre: Tyre) -> Body:
    gap = random.triangular(0.012, 0.045, 0.12)
    # Some arches overlap the top of the tyre, as on older cars and over a flat tyre.
    is_overlapping = random.random() < 0.15
    arch_y = -random.uniform(0.04, 0.2) if is_overlapping else random.triangular(-gap, 0, 0.1)
    overhang = random.uniform(0.02, 0.04) if is_overlapping else random.uniform(-0.03, 0.025)
    colours = [
        sample_paint(random),
        sample_grey(random, 0.4, 0.85),
        sample_grey(random, 0.004, 0.4),
    ]
    near_end = tyre.outer_radius + random.uniform(0.2, 0.8)
    sill_y = max(random.uniform(-0.22, 0.02), tyre.deflection - tyre.outer_radius + 0.06)
    return Body(
        is_present=random.random() < 0.95,
        colour=colours[random.integers(len(colours))],
        roughness=sample_log_uniform(random, 0.04, 0.4),
        panel_z=tyre.half_width + overhang,
        curvature=random.uniform(0.05, 0.5),
        arch_radius=tyre.outer_radius + gap,
        arch_centre=(random.uniform(-0.3, 0.3) * gap, arch_y),
        arch_flat_half_length=0 if random.random() < 0.7 else random.uniform(0, 0.16),
        flare=random.uniform(0, 0.04),
        cladding_width=random.uniform(0.02, 0.09) if random.random() < 0.3 else 0,
        liner_albedo=sample_log_uniform(random, 0.006, 0.1),
        sill_y=(sill_y + random.uniform(0, 0.08), sill_y + random.uniform(0, 0.08)),
        extent_x=(-near_end, 3.2) if random.random() < 0.5 else (-3.2, near_end),
        mud_flap_side=random.choice([0, 0, 0, 0, -1, 1]),
    )


def sample_ground(random: Generator, tyre: Tyre) -> Ground:
    slab_length = sample_log_uniform(random, 0.1, 0.9)
    is_paved = random.random() < 0.25
    has_verge = random.random() < 0.16
    is_grass = random.random() < 0.55
    grass_colour = (random.uniform(0.06, 0.25), random.uniform(0.15, 0.3), 0.035)
    verge_gap = random.uniform(-0.3, 0.4) if is_grass else random.uniform(0.08, 0.5)
    return Ground(
        colour=sample_grey(random, 0.04, 0.5, warmth=random.choice([0, 0, 0.05, 0.15, 0.45])),
        grain_size=sample_log_uniform(random, 0.003, 0.025),
        grain_contrast=random.uniform(0.05, 1),
        paving_size=(slab_length, slab_length * random.choice([0.5, 1])) if is_paved else (0, 0),
        line_width=random.uniform(0.06, 0.14) if random.random() < 0.2 else 0,
        line_offset=random.uniform(-0.1, 0.6),
        rotation=random.choice([0, random.uniform(0, math.tau)]),
        verge_z=tyre.half_width + verge_gap if has_verge else 100,
        verge_height=random.uniform(0.015, 0.06 if is_grass else 0.12),
        verge_relief=0.03 if is_grass else 0,
        verge_colour=grass_colour if is_grass else sample_grey(random, 0.1, 0.5, warmth=0.08),
    )


def sample_lighting(random: Generator) -> Lighting:
    azimuth = random.normal(0, 1.4)
    elevation = random.uniform(0.15, 1.35)
    is_sunny = random.random() < 0.45
    min_strength, max_strength = (1.5, 8) if is_sunny else (0.1, 1.5)
    return Lighting(
        sun_direction=(
            math.sin(azimuth) * math.cos(elevation),
            math.sin(elevation),
            math.cos(azimuth) * math.cos(elevation),
        ),
        sun_colour=sample_grey(random, min_strength, max_strength, warmth=0.1),
        sun_spread=0.02 if is_sunny else random.uniform(0.1, 0.5),
        sky_colour=sample_grey(random, 0.9, 1.1, warmth=-0.16 if is_sunny else -0.04),
        skyline_height=random.uniform(0.02, 0.55),
        skyline_colour=sample_grey(random, 0.08, 1.2, warmth=0.08),
        occlusion_exponent=random.uniform(1, 3),
        foliage_shadow=float(random.random() < 0.15),
    )


def sample_camera(random: Generator, tyre: Tyre) -> Camera:
    """Mostly frames the whole wheel, and sometimes a close-up or the tread."""
    distance = sample_log_uniform(random, 0.65, 3.5)
    azimuth = random.normal(0, 0.17) if random.random() < 0.6 else random.uniform(-1.15, 1.15)
    elevation = random.triangular(-0.06, 0.12, 0.75)
    is_close_up = random.random() < 0.07
    framing = random.uniform(0.3, 0.8) if is_close_up else random.triangular(0.97, 1.2, 2.3)
    offset = tyre.rim_radius * random.uniform(0.9, 1.3) if is_close_up else 0.06 * framing
    offset_angle = random.uniform(0, math.tau)
    offset *= 1 if is_close_up else random.random()
    return Camera(
        position=(
            distance * math.sin(azimuth) * math.cos(elevation),
            max(distance * math.sin(elevation), -0.05),
            distance * math.cos(azimuth) * math.cos(elevation) + tyre.half_width,
        ),
        target=(offset * math.cos(offset_angle), offset * math.sin(offset_angle), tyre.half_width),
        half_field_tangent=framing * tyre.outer_radius / distance,
        roll=random.normal(0, 0.04 if random.random() < 0.85 else 0.3),
    )


def sample_scene(random: Generator, map_resolution: int) -> Scene:
    """Returns a scene whose surface maps suit a picture about `map_resolution` pixels wide."""
    tyre = sample_tyre(random)
    sidewall_design = sample_sidewall_design(random, tyre)
    return Scene(
        tyre=tyre,
        rim=sample_rim(random, tyre),
        body=sample_body(random, tyre),
        ground=sample_ground(random, tyre),
        lighting=sample_lighting(random),
        camera=sample_camera(random, tyre),
        tread_map=generate_tread_map(random, tyre, map_resolution // 2),
        sidewall_map=generate_sidewall_map(sidewall_design, tyre, map_resolution // 5),
        rim_map=generate_rim_map(sample_rim_design(random), tyre.rim_radius, map_resolution),
        steering_angle=random.uniform(-0.5, 0.5) if random.random() < 0.15 else 0,
        noise_offset=random.uniform(0, 100),
    )
