import uuid
from typing import Any

from sqlalchemy.dialects.postgresql import insert

from tresswise.accounts.models import User
from tresswise.accounts.operations import lock_user
from tresswise.database import db
from tresswise.errors import InvalidFieldsError
from tresswise.exclusions.models import Exclusions
from tresswise.ingredients.library import get_library


def load_exclusions(user: User) -> dict[str, Any]:
    exclusions = db.session.get(Exclusions, user.id) or Exclusions(groups=[], ingredient_ids=[])
    return {
        "groups": exclusions.groups,
        "ingredients": get_library().list_facts(exclusions.ingredient_ids),
    }


def replace_exclusions(user: User, groups: list[str], ingredient_ids: list[uuid.UUID]) -> None:
    lock_user(user)
    if not get_library().facts_by_id.keys() >= set(ingredient_ids):
        raise InvalidFieldsError({"ingredientIds": ["We couldn't find one of these ingredients."]})
    values = {"groups": sorted(set(groups)), "ingredient_ids": list(dict.fromkeys(ingredient_ids))}
    db.session.execute(
        insert(Exclusions)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[Exclusions.user_id], set_=values)
    )
