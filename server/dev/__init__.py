"""Development entry points, stand-ins and seed data. Nothing here is in the wheel."""
