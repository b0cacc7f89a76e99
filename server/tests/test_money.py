import pytest

from tresswise.money import format_money


@pytest.mark.parametrize(
    ("currency", "expected_text"), [("GBP", "£12.50"), ("JPY", "JP¥1,250"), ("KWD", "KWD1.250")]
)
def test_money_uses_the_currencys_decimals(currency, expected_text):
    assert format_money(1250, currency) == expected_text
