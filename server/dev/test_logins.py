"""The seeded accounts. Their sign-in codes arrive in the development inbox."""

SHOPPER_EMAIL = "shopper@tresswise.test"
EDITOR_EMAIL = "editor@tresswise.test"

TEST_LOGINS = {"Test shopper": SHOPPER_EMAIL, "Test editor": EDITOR_EMAIL}
