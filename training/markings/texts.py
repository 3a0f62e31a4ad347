"""Random sidewall text. A line is a list of segments, each of which can have its own style."""

import json
import random
from collections.abc import Callable
from string import ascii_uppercase, digits
from typing import Literal

from training.markings.config import REPOSITORY_ROOT
from training.markings.sampling import sample_boolean, sample_string

TextKind = Literal["brand", "word", "size", "tin", "decoy", "random"]

BRAND_NAMES: list[str] = json.loads(
    (REPOSITORY_ROOT / "domain/src/markings/brand-names.json").read_text()
)
MODEL_NAMES_BY_BRAND: dict[str, list[str]] = json.loads(
    (REPOSITORY_ROOT / "analysis/markings/model-names.json").read_text()
)
MODEL_NAMES = [name for names in MODEL_NAMES_BY_BRAND.values() for name in names]
STYLISED_BRANDS = ["Pirelli", "Continental", "Goodyear"]
TIN_SYMBOLS = digits * 2 + "ABCDEFHJKLMNPRTUVWXY"
PHRASES = (
    "TUBELESS,RADIAL,OUTSIDE,INSIDE,ROTATION,M+S,EXTRA LOAD,STANDARD LOAD,REINFORCED,"
    "STEEL BELTED RADIAL,MADE IN CHINA,MADE IN GERMANY,MADE IN JAPAN,MADE IN KOREA,"
    "SAFETY WARNING,TRACTION A,TEMPERATURE B,PLIES TREAD 2 STEEL + 1 NYLON,SIDEWALL 1 POLYESTER,"
    "LOAD RANGE E,ALL SEASON,SPORT,WINTER,TOURING,ECO,PERFORMANCE,TECHNOLOGY,REGROOVABLE,TWI,"
    "MOUNT ONLY ON APPROVED RIMS,INFLATE TO,ENERGY,PREMIUM,COMFORT,ALL-TERRAIN T/A,TYRES,TIRE"
)


def sample_service_description() -> str:
    load_index = random.randint(70, 112) if sample_boolean(0.85) else random.randint(60, 170)
    speed_symbol = random.choice("HHHVVVTTWWYYSQR" if sample_boolean(0.8) else "JKLMNPQRSU")
    if sample_boolean(0.12):
        return f"{load_index}/{load_index - random.randint(1, 6)}{speed_symbol}"
    description = f"{load_index}{' ' * sample_boolean(0.25)}{speed_symbol}"
    return f"({description})" if sample_boolean(0.04) else description


def sample_section() -> str:
    width = random.randint(15, 28) if sample_boolean(0.75) else random.randint(10, 44)
    aspect = 5 * (random.randint(7, 14) if sample_boolean(0.75) else random.randint(5, 19))
    sections = {
        f"{width}5/{aspect}": 78,
        f"{width}5 / {aspect}": 8,
        # Sizes outside the grammar keep the recogniser from inferring digits that it cannot see.
        f"{sample_string(digits, 3, 3)}/{sample_string(digits, 2, 2)}": 8,
        f"{width}5": 2,
        f"{random.randint(27, 40)}x{random.randint(8, 15)}.50": 3,
        f"{random.randint(5, 9)}.{random.choice('0256')}0": 1,
    }
    return random.choices(list(sections), list(sections.values()))[0]


def sample_size() -> list[str]:
    prefix = random.choice(["P", "P ", "LT", "T", "HL", "ST"]) if sample_boolean(0.12) else ""
    construction = random.choices(["R", "ZR", "RF", "-", "D", "VR"], [78, 13, 2, 4, 2, 1])[0]
    rim = str(random.randint(13, 20) if sample_boolean(0.8) else random.randint(10, 24))
    if sample_boolean(0.06):
        rim = random.choice(["17.5", "19.5", "22.5"])
    before, after = random.choices([("", ""), (" ", ""), (" ", " ")], [5, 2, 3])[0]
    size = f"{prefix}{sample_section()}{before}{construction}{after}{rim}"
    segments = [size + "C" * sample_boolean(0.05)]
    if sample_boolean(0.85):
        segments.append(sample_service_description())
    if sample_boolean(0.2):
        segments.append(random.choice(["XL", "M+S", "TL", "TUBELESS", "RADIAL", "8PR"]))
    return segments


def sample_tin() -> list[str]:
    group_lengths = random.choice([[4, 4], [4, 4], [2, 2, 4], [3, 6], [5, 4], [4, 3], [5, 2, 2]])
    groups = [sample_string(TIN_SYMBOLS, length, length) for length in group_lengths]
    date = f"{random.randint(1, 53):02}{random.randint(0, 39):02}"
    if sample_boolean(0.15):
        date = sample_string(digits, 3, 4)
    if sample_boolean(0.12):
        groups[-1] += date
    elif sample_boolean(0.85):
        groups.append(date)
    # Photos often show only the end of the code.
    return ["DOT", *groups] if sample_boolean(0.8) else groups[-2:]


def sample_decoy() -> list[str]:
    load_kg = random.randint(380, 1500)
    pressure_psi = random.randint(32, 80)
    numbers = [
        [f"MAX LOAD {load_kg} kg", f"({round(load_kg * 2.205)} {random.choice(['LBS', 'lbs'])})"],
        [f"{round(pressure_psi * 0.69) * 10} kPa ({pressure_psi} PSI)", "MAX. PRESS."],
        [f"{random.choice('Ee')}{random.randint(1, 24)}", "02" + sample_string(digits, 4, 6)],
        [sample_string(digits, 5, 7), f"S{random.randint(1, 2)}WR{random.randint(1, 2)}"],
        [f"TREADWEAR {20 * random.randint(8, 40)}"],
        [sample_string(digits, 3, 8)],
        [sample_service_description()],
    ]
    return random.choice(numbers) if sample_boolean(0.5) else [random.choice(PHRASES.split(","))]


def randomise_case(word: str) -> str:
    return random.choices([word.upper(), word.title(), word.lower()], [72, 22, 6])[0]


def sample_brand() -> list[str]:
    groups = [BRAND_NAMES, list(MODEL_NAMES_BY_BRAND), STYLISED_BRANDS, MODEL_NAMES]
    return [randomise_case(random.choice(random.choices(groups, [50, 20, 16, 14])[0]))]


def sample_word() -> list[str]:
    """Returns a pseudo-word or a partly replaced brand, so that a prefix never implies a brand."""
    word = "".join(
        sample_string("BCDFGHJKLLMNNPQRRSSTTVWXYZ", 1, 2) + random.choice("AAEEIIOOUY")
        for _ in range(4)
    )[: random.randint(3, 9)]
    if sample_boolean(0.25):
        brand = random.choice(BRAND_NAMES)
        word = random.choice([brand[:4] + word[:4], word[:4] + brand[-4:]])
    suffix = [sample_string(ascii_uppercase + digits * 3, 1, 4)] if sample_boolean(0.25) else []
    return [randomise_case(word), *suffix]


def sample_random_text() -> list[str]:
    symbols = ascii_uppercase + digits * 2 + "/-.+"
    return [sample_string(symbols, 2, 7) for _ in range(random.randint(1, 3))]


TEXT_SAMPLERS: dict[TextKind, Callable[[], list[str]]] = {
    "brand": sample_brand,
    "word": sample_word,
    "size": sample_size,
    "tin": sample_tin,
    "decoy": sample_decoy,
    "random": sample_random_text,
}
