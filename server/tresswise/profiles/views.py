from typing import Any

from tresswise.api import Blueprint
from tresswise.auth.decorators import get_current_user, require_user
from tresswise.database import db
from tresswise.errors import ApiError
from tresswise.profiles import hair_tests, operations, queries, schemas
from tresswise.profiles.models import HairProfile, HairTestLevel

blueprint = Blueprint("profiles", __name__)


@blueprint.get("/profile")
@require_user
@blueprint.response(200, schemas.HairProfileSchema)
def get_profile() -> HairProfile:
    """Get the current hair profile with its six cards. Before any scan: 404 `no_profile`."""
    profile = operations.get_current_profile(get_current_user())
    if profile is None:
        raise ApiError(404, "no_profile", "Scan your hair to make your profile.")
    return profile


@blueprint.get("/profile/history")
@require_user
@blueprint.arguments(schemas.HistoryQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.HistoryPageSchema)
def get_profile_history(before_version: int | None) -> queries.HistoryPage:
    """List the profile's versions, newest first."""
    return queries.load_history_page(get_current_user(), before_version)


@blueprint.get("/hair-tests")
@require_user
@blueprint.response(200, schemas.HairTestLevelsSchema)
def get_test_levels() -> dict[str, HairTestLevel]:
    """Get the latest result of each at-home test."""
    return operations.load_test_levels(get_current_user())


@blueprint.post("/hair-tests")
@require_user
@blueprint.arguments(schemas.HairTestResultSchema)
@blueprint.response(200, schemas.HairTestLevelsSchema)
def record_test_result(result: dict[str, Any]) -> dict[str, HairTestLevel]:
    """Record a test's result. A changed value makes a new profile version."""
    user = get_current_user()
    hair_tests.record_test_result(user, result["type"], result["value"])
    db.session.commit()
    return operations.load_test_levels(user)
