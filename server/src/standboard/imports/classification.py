"""Guesses from icons, names and folders which waypoints are stands, and of which type."""

import re
from typing import Literal, get_args

from standboard.imports.features import Feature
from standboard.stands.models import StandType

# `tagged`: the icon, folder or exported type marks a stand. `named`: only the name does.
StandEvidence = Literal["tagged", "named", "contrary", "none"]

MAX_HINT_LENGTH = 200
STAND_TYPES: dict[str, StandType] = {name: name for name in get_args(StandType)}
# The first match wins, so that "box blind" is a box and "ladder blind" is a ladder.
TYPE_KEYWORDS: list[tuple[StandType, str]] = [
    ("tripod", "tri ?pod|quad ?pod"),
    ("ladder", "ladder|high ?seat"),
    ("box", "box(?:es)?(?! canyon| elder| culvert)|shoot(?:ing)? ?house|condo|tower"),
    ("ground_blind", "(?:ground ?)?blind|pop ?up"),
    ("other", "hang ?on|lock ?on|climber"),
    ("ladder", "tree ?stand"),
]
STAND_KEYWORDS = "|".join(["(?:deer)?stand(?! of)", *(keywords for _, keywords in TYPE_KEYWORDS)])
OTHER_KEYWORDS = (
    "(?:trail)?cam|camera|feeder|plot|mineral|lick|gate|parking|truck|camp|cabin|lodge|barn|rub|"
    "scrape|bed|bedding|track|blood|shed|kill|sighting|corner post|(?:cell|fire|water) tower|"
    "(?:sign in|mail|lock) ?box"
)
KEYWORD_PATTERN = re.compile(rf"\b(?:{OTHER_KEYWORDS}|(?P<stand>{STAND_KEYWORDS}))s?\b")
PREPOSITION_PATTERN = re.compile(r" (?:at|behind|by|for|from|near|over|to) ")
# Default markers, which say nothing about a waypoint.
GENERIC_ICON_PATTERN = re.compile(
    r"^\w?$|\b(?:blank|block|circle|default|diamond|dot|flag|icon|location|marker|pin|placemark|"
    r"point|pushpin|square|stars?|target|triangle|waypoint)\b"
)


def normalize_words(text: str) -> str:
    return " ".join(re.findall(r"[^\W\d_]+", text[:MAX_HINT_LENGTH].lower()))


def read_icon(feature: Feature) -> str:
    icon = feature.get_property("icon", "sym", "marker-symbol", "type")[:MAX_HINT_LENGTH]
    # CalTopo names the symbol in the query: `icon.png?cfg=campfire%2C3ef000`.
    return normalize_words(re.sub(r"^.*cfg=|%2C.*|\.\w+$", "", icon))


def classify_keywords(words: str) -> list[bool]:
    """Return, for each keyword in `words`, whether it denotes a stand."""
    return [match["stand"] is not None for match in KEYWORD_PATTERN.finditer(words)]


def find_stand_evidence(feature: Feature) -> StandEvidence:
    if feature.get_property("standtype") in STAND_TYPES:
        return "tagged"
    icon = read_icon(feature)
    for words in (icon, normalize_words(feature.get_property("folder"))):
        # A folder such as "Stands and cameras" decides nothing.
        if len(stand_flags := set(classify_keywords(words))) == 1:
            return "tagged" if True in stand_flags else "contrary"
    # The last keyword before a preposition is the head noun: "Gate Stand", "Camera by Box 2".
    subject = PREPOSITION_PATTERN.split(normalize_words(feature.name))[0]
    if name_stand_flags := classify_keywords(subject):
        return "named" if name_stand_flags[-1] else "contrary"
    return "none" if GENERIC_ICON_PATTERN.search(icon) else "contrary"


def find_likely_stands(features: list[Feature]) -> list[bool]:
    evidence = [find_stand_evidence(feature) for feature in features]
    # In a file that tags its stands, an untagged waypoint is probably something else.
    accepted = {"tagged", "named"} if "tagged" in evidence else {"named", "none"}
    return [item in accepted for item in evidence]


def guess_stand_type(feature: Feature) -> StandType:
    if exported_type := STAND_TYPES.get(feature.get_property("standtype")):
        return exported_type
    hints = (feature.name, feature.get_property("type"), feature.get_property("folder"))
    for words in (*map(normalize_words, hints), read_icon(feature)):
        for stand_type, keywords in TYPE_KEYWORDS:
            if re.search(rf"\b(?:{keywords})s?\b", words):
                return stand_type
    return "other"
