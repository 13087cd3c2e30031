"""The development entry point, with its fakes, test logins and demo data. The wheel does not include it."""
