"""The hair features that a match rests on. Rules are keyed by feature value: `porosity_high`."""

FEATURE_LEVELS = {
    "curl": ("1", "2", "3", "4"),
    "thickness": ("fine", "medium", "coarse"),
    "damage": ("none", "low", "medium", "high"),
    "porosity": ("low", "medium", "high"),
    "elasticity": ("low", "medium", "high"),
    "density": ("low", "medium", "high"),
    "treated": ("yes", "no"),
}

FEATURE_VALUES = tuple(
    f"{feature}_{level}" for feature, levels in FEATURE_LEVELS.items() for level in levels
)
