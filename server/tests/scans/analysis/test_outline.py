import numpy as np

from tresswise.scans.analysis.outline import trace_hair_region


def get_bounds(polygon):
    return (*np.min(polygon, axis=0).tolist(), *np.max(polygon, axis=0).tolist())


def test_polygon_follows_the_mask_in_normalized_coordinates():
    mask = np.zeros((10, 20))
    mask[2:6, 5:15] = 1

    (polygon,) = trace_hair_region(mask)

    assert get_bounds(polygon) == (0.25, 0.2, 0.75, 0.6)


def test_hair_that_fills_the_photo_reaches_its_edges():
    (polygon,) = trace_hair_region(np.ones((8, 8)))

    assert get_bounds(polygon) == (0, 0, 1, 1)


def test_hole_has_its_own_polygon():
    mask = np.ones((10, 10))
    mask[4:7, 4:7] = 0

    bounds = {get_bounds(polygon) for polygon in trace_hair_region(mask)}

    assert bounds == {(0, 0, 1, 1), (0.4, 0.4, 0.7, 0.7)}


def test_isolated_cell_is_dropped():
    mask = np.zeros((32, 32))
    mask[4:20, 4:20] = 1
    mask[28, 28] = 1

    assert len(trace_hair_region(mask)) == 1


def test_low_probability_mask_still_has_a_region():
    mask = np.zeros((32, 32))
    mask[10, 10] = 0.2

    assert len(trace_hair_region(mask)) == 1
