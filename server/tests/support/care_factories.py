from datetime import timedelta

import factory

from tests.support.factories import ModelFactory, ProductFactory
from tresswise.database import get_utc_now
from tresswise.journeys.models import Journey, JourneyState
from tresswise.shelf.models import ShelfItem


def get_past_date(day_count):
    """The date `day_count` days ago in UTC, the time zone of a new user."""
    return get_utc_now().date() - timedelta(days=day_count)


class JourneyFactory(ModelFactory):
    """Takes `user_id`."""

    class Meta:
        model = Journey

    status = JourneyState.ACTIVE
    started_at = factory.LazyFunction(lambda: get_past_date(0))
    status_changed_at = factory.SelfAttribute("started_at")


class ShelfItemFactory(ModelFactory):
    """Takes `user_id`. The default is an unopened 250 mL shampoo."""

    class Meta:
        model = ShelfItem

    product_id = factory.LazyFunction(lambda: ProductFactory().id)


def create_opened_shampoo(user, *, days_left, **product_values):
    """A 250 mL shampoo lasts 50 days at the typical rate."""
    product = ProductFactory(**product_values)
    opened_at = get_past_date(50 - days_left)
    return ShelfItemFactory(user_id=user.id, product_id=product.id, opened_at=opened_at)
