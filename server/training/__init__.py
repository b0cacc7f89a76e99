"""Training, calibration and evaluation of the hair scan model. See docs/scan-model.md."""
