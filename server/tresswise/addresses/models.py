from dataclasses import fields

from sqlalchemy.orm import Mapped

from tresswise.accounts.models import UserOwnedMixin
from tresswise.addresses.postal_address import PostalAddress
from tresswise.database import CreatedAtMixin, IdMixin, Model


class Address(IdMixin, UserOwnedMixin, CreatedAtMixin, Model):
    """An address book entry. Orders copy it, so it can be edited or deleted at any time."""

    __tablename__ = "addresses"

    name: Mapped[str]
    line1: Mapped[str]
    line2: Mapped[str | None]
    city: Mapped[str | None]
    region: Mapped[str | None]
    postal_code: Mapped[str | None]
    # ISO 3166-1 alpha-2.
    country: Mapped[str]

    @property
    def postal_address(self) -> PostalAddress:
        return PostalAddress(
            **{field.name: getattr(self, field.name) for field in fields(PostalAddress)}
        )

    @property
    def lines(self) -> list[str]:
        return self.postal_address.lines
