"""The words that editors read in place of stored values."""

from collections.abc import Mapping

from tresswise.articles.models import Cover
from tresswise.audit.models import SubjectType
from tresswise.feedback.models import FeedbackCategory
from tresswise.imports.models import ImportStatus
from tresswise.ingredients.models import ExclusionGroup
from tresswise.matching.features import FEATURE_LEVELS
from tresswise.orders.models import OrderEventType, OrderStatus
from tresswise.payments.gateway import RefundStatus
from tresswise.products.models import ProductCategory
from tresswise.routines.models import RoutineStep

# A member that is absent here reads as its value: "payment_declined" is "Payment declined".
LABEL_OVERRIDES: dict[type, dict[str, str]] = {
    Cover: {Cover.COLOR: "Colour"},
    ExclusionGroup: {ExclusionGroup.ISOTHIAZOLINONE: "Isothiazolinone preservative"},
    FeedbackCategory: {FeedbackCategory.BUG: "Problem"},
    ImportStatus: {
        ImportStatus.CHECKED: "Ready to import",
        ImportStatus.COMPLETED: "Imported",
    },
    OrderEventType: {
        OrderEventType.PAYMENT_SUCCEEDED: "Paid",
        OrderEventType.PAYMENT_MISMATCHED: "Payment of the wrong amount",
        OrderEventType.EXPIRED: "Not paid in time",
        OrderEventType.REPLACED: "Replaced by a newer order",
    },
    OrderStatus: {
        OrderStatus.PENDING_PAYMENT: "Awaiting payment",
        OrderStatus.PAID: "To ship",
        OrderStatus.FAILED: "Not paid",
    },
    ProductCategory: {ProductCategory.LEAVE_IN: "Leave-in"},
    RefundStatus: {RefundStatus.PENDING: "Under way", RefundStatus.SUCCEEDED: "Refunded"},
    RoutineStep: {RoutineStep.PRE_WASH: "Pre-wash", RoutineStep.LEAVE_IN: "Leave-in"},
    SubjectType: {SubjectType.RULE: "Match rule"},
}

FEATURE_NAMES = {
    "curl": "Curl",
    "thickness": "Thickness",
    "damage": "Damage",
    "porosity": "Porosity",
    "elasticity": "Elasticity",
    "density": "Density",
    "treated": "Treated",
}
CURL_NAMES = {"1": "Straight", "2": "Wavy", "3": "Curly", "4": "Coily"}

# {"Curl": {"curl_1": "Straight", ...}, ...}
FEATURE_GRID: Mapping[str, Mapping[str, str]] = {
    FEATURE_NAMES[feature]: {
        f"{feature}_{level}": CURL_NAMES.get(level, level.capitalize()) for level in levels
    }
    for feature, levels in FEATURE_LEVELS.items()
}
# {"curl_1": "Curl: straight", ...}
FEATURE_VALUE_LABELS = {
    feature_value: f"{feature_name}: {level_name.lower()}"
    for feature_name, level_names in FEATURE_GRID.items()
    for feature_value, level_name in level_names.items()
}


def get_label(member: str) -> str:
    """`member` belongs to a StrEnum."""
    overrides = LABEL_OVERRIDES.get(type(member), {})
    return overrides.get(member, member.replace("_", " ").capitalize())
