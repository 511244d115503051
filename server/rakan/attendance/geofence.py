from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_M = 6_371_000

Coordinates = tuple[float, float]  # Latitude and longitude in degrees.


def compute_distance_m(origin: Coordinates, destination: Coordinates) -> float:
    """Return the Haversine distance."""
    origin_lat, origin_lng, destination_lat, destination_lng = map(radians, (*origin, *destination))
    haversine = (
        sin((destination_lat - origin_lat) / 2) ** 2
        + cos(origin_lat) * cos(destination_lat) * sin((destination_lng - origin_lng) / 2) ** 2
    )
    # Rounding can push `haversine` above 1 for antipodal points.
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))
