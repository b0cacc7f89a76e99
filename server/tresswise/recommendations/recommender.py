"""The shelf rules behind every recommendation: Home, the routine and Journey replacements."""

import functools
from collections.abc import Iterable
from dataclasses import dataclass

from tresswise.accounts.models import User
from tresswise.matching.context import MatchContext, load_match_context
from tresswise.matching.queries import find_recommended_product_ids
from tresswise.products.models import ProductCategory
from tresswise.products.summaries import ProductSummary, summarize_products
from tresswise.shelf.entries import ShelfEntry, load_shelf
from tresswise.shelf.models import ShelfStatus

MIN_SUITABLE_SCORE = 40

ProductsByCategory = dict[ProductCategory, list[ProductSummary]]


def is_safe_to_use(product: ProductSummary) -> bool:
    return not (product.has_excluded_ingredient or product.is_banned_in_eu)


def get_days_left(entry: ShelfEntry) -> int:
    return entry.forecast.days_left if entry.forecast else 0


def get_score(entry: ShelfEntry) -> int:
    return entry.product.match.score if entry.product.match else 0


@dataclass
class Recommender:
    context: MatchContext
    shelf: list[ShelfEntry]

    @functools.cached_property
    def in_use_entries(self) -> list[ShelfEntry]:
        return [entry for entry in self.shelf if entry.status == ShelfStatus.IN_USE]

    @functools.cached_property
    def finish_first_entries(self) -> dict[ProductCategory, ShelfEntry]:
        """For each category, the item with the most days left, if that is more than 14.

        Nobody is told to finish a product with an excluded or banned ingredient.
        """
        return {
            entry.product.category: entry
            for entry in sorted(self.in_use_entries, key=get_days_left)
            if entry.forecast
            and not entry.forecast.is_running_low
            and is_safe_to_use(entry.product)
        }

    def find_suitable_entry(self, category: ProductCategory) -> ShelfEntry | None:
        """Prefer an opened pack to an unopened one, and then the better match."""
        entries = [
            entry
            for entry in self.in_use_entries
            if entry.product.category == category
            and is_safe_to_use(entry.product)
            and not (self.context.is_journey_active and entry.product.journey_avoid_count)
            and get_score(entry) >= MIN_SUITABLE_SCORE
        ]
        return max(
            entries, key=lambda entry: (bool(entry.opened_at), get_score(entry)), default=None
        )

    def recommend_products(
        self, categories: Iterable[ProductCategory], *, limit: int
    ) -> ProductsByCategory:
        """A category with a finish-it-first item gets no products."""
        open_categories = [key for key in categories if key not in self.finish_first_entries]
        return self._find_best_matches(
            open_categories, limit=limit, is_journey_approved=self.context.is_journey_active
        )

    def recommend_replacements(self, categories: Iterable[ProductCategory]) -> ProductsByCategory:
        """A replacement stands in for the owned product, so finish-it-first does not apply."""
        return self._find_best_matches(list(set(categories)), limit=1, is_journey_approved=True)

    def _find_best_matches(
        self, categories: list[ProductCategory], *, limit: int, is_journey_approved: bool
    ) -> ProductsByCategory:
        products: ProductsByCategory = {category: [] for category in ProductCategory}
        if not categories or not self.context.has_profile:
            return products
        product_ids = find_recommended_product_ids(
            self.context,
            categories,
            limit=limit,
            omitted_product_ids={entry.product.id for entry in self.shelf if is_omitted(entry)},
            is_journey_approved=is_journey_approved,
        )
        for product in summarize_products(product_ids, self.context):
            products[product.category].append(product)
        return products


def is_omitted(entry: ShelfEntry) -> bool:
    """Never recommend a disliked product, or one of which the user has an unopened pack."""
    is_unopened = entry.status == ShelfStatus.IN_USE and entry.opened_at is None
    return is_unopened or entry.status == ShelfStatus.DISLIKED


def load_recommender(user: User) -> Recommender:
    context = load_match_context(user)
    return Recommender(context, load_shelf(user, context, include_used_up=False))
