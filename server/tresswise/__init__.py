"""API, editors' admin and background jobs of the Tresswise app."""
