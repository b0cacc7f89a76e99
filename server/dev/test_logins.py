"""The seeded accounts. Their sign-in codes arrive in the development inbox."""

SHOPPER_EMAIL = "shopper@tresswise.test"

TEST_LOGINS = {"Test shopper": SHOPPER_EMAIL}
