"""The demo club, Creek Lease."""
