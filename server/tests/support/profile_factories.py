import factory

from tests.support.factories import ModelFactory
from tresswise.database import db
from tresswise.profiles import models
from tresswise.scans.models import SCANNED_FEATURES, CurlPattern, Damage, HairScan, Thickness


class HairScanFactory(ModelFactory):
    class Meta:
        model = HairScan

    curl_pattern = CurlPattern.TYPE_3A
    thickness = Thickness.FINE
    damage = Damage.LOW
    detected = factory.LazyAttribute(
        lambda scan: {name: getattr(scan, name) for name in SCANNED_FEATURES}
    )
    confidence = factory.LazyFunction(lambda: dict.fromkeys(SCANNED_FEATURES, 0.8))


class HairProfileFactory(ModelFactory):
    """A complete profile, with the scan and test results behind it. Pass `user_id`."""

    class Meta:
        model = models.HairProfile

    version = 1
    cause = models.VersionCause.SCAN
    curl_pattern = CurlPattern.TYPE_3A
    thickness = Thickness.FINE
    damage = Damage.LOW
    porosity = models.HairTestLevel.MEDIUM
    elasticity = models.HairTestLevel.MEDIUM
    density = models.HairTestLevel.MEDIUM
    chemically_treated = False
    scan = factory.SubFactory(
        HairScanFactory,
        **{name: factory.SelfAttribute(f"..{name}") for name in ("user_id", *SCANNED_FEATURES)},
    )

    @classmethod
    def _after_postgeneration(cls, profile, create, results=None):
        db.session.query(models.HairTestResult).filter_by(user_id=profile.user_id).delete()
        db.session.add_all(
            models.HairTestResult(user_id=profile.user_id, type=name, value=getattr(profile, name))
            for name in models.HairTestType
        )
        db.session.commit()
