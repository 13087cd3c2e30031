"""The demo agency. All names and numbers are invented."""
