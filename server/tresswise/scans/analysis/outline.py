"""Traces a hair mask into polygons with marching squares."""

import numpy as np

from tresswise.scans.analysis.interface import HairRegion, Point, Polygon

MIN_POLYGON_AREA = 0.004

Cell = tuple[int, int]
Crossing = tuple[Cell, Cell]
"""Two adjacent (row, column) cells: the first inside the hair, the second outside."""


def trace_hair_region(mask: np.ndarray) -> HairRegion:
    """Return the contours of `mask` at half its maximum, without specks and pinholes."""
    # The border repeats the mask's edge and then closes it, so hair reaches the photo's edge.
    levels = np.pad(np.pad(mask - mask.max() / 2, 1, mode="edge"), 1, constant_values=-1)
    successors = _link_crossings(levels > 0)
    polygons: list[Polygon] = []
    while successors:
        crossing = next(iter(successors))
        points = []
        while crossing in successors:
            points.append(_interpolate_point(levels, crossing))
            crossing = successors.pop(crossing)
        polygons.append(tuple(dict.fromkeys(points)))
    min_area = min(MIN_POLYGON_AREA, max(map(_compute_area, polygons), default=0))
    return tuple(polygon for polygon in polygons if _compute_area(polygon) >= min_area)


def _link_crossings(is_hair: np.ndarray) -> dict[Crossing, Crossing]:
    """For each 2 x 2 square, map the edge where a contour enters to the edge where it leaves."""
    hair_counts = np.lib.stride_tricks.sliding_window_view(is_hair, (2, 2)).sum(axis=(2, 3))
    successors = {}
    for row, column in np.argwhere((hair_counts > 0) & (hair_counts < 4)).tolist():
        corners = [(row, column), (row, column + 1), (row + 1, column + 1), (row + 1, column)]
        edges = [
            (start, end)
            for start, end in zip(corners, corners[1:] + corners[:1], strict=True)
            if is_hair[start] != is_hair[end]
        ]
        for (start, end), (next_start, next_end) in zip(edges, edges[1:] + edges[:1], strict=True):
            if is_hair[start]:
                successors[start, end] = (next_end, next_start)
    return successors


def _interpolate_point(levels: np.ndarray, crossing: Crossing) -> Point:
    inside, outside = crossing
    fraction = float(levels[inside] / (levels[inside] - levels[outside]))
    y, x = (
        (start + fraction * (end - start) - 1.5) / (padded_length - 4)
        for start, end, padded_length in zip(inside, outside, levels.shape, strict=True)
    )
    return round(min(max(x, 0.0), 1.0), 3), round(min(max(y, 0.0), 1.0), 3)


def _compute_area(polygon: Polygon) -> float:
    x, y = np.transpose(polygon)
    return abs(float(x @ np.roll(y, 1) - y @ np.roll(x, 1))) / 2
