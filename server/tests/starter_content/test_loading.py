from tests.support.factories import IngredientFactory, ProductFactory
from tresswise.audit.models import SubjectType
from tresswise.audit.operations import Subject, record_audit_entry
from tresswise.database import db


def load_content(app):
    assert app.test_cli_runner().invoke(args=["content", "load"]).exit_code == 0


def read_entry(client, text):
    return client.post("/labels/analyze", json={"text": text}).json["ingredients"][0]


def test_name_from_an_inventory_gets_its_starter_rules(app, guest_client):
    IngredientFactory(inci_name="DIMETHICONE", safety_score=None)
    product = ProductFactory(label_text="Dimethicone")

    load_content(app)

    assert read_entry(guest_client, "Dimethicone")["safetyScore"] is not None
    (summary,) = guest_client.get("/products").json["products"]
    assert (summary["id"], summary["journeyStatus"]) == (str(product.id), "not_approved")


def test_name_from_an_inventory_does_not_shadow_a_starter_alias(app, guest_client):
    IngredientFactory(inci_name="BEESWAX", safety_score=None)

    load_content(app)

    assert read_entry(guest_client, "Beeswax")["inciName"] == "CERA ALBA"


def test_score_that_an_editor_removed_stays_removed(app, guest_client):
    ingredient = IngredientFactory(inci_name="DIMETHICONE", safety_score=None)
    subject = Subject(SubjectType.INGREDIENT, str(ingredient.id), ingredient.inci_name)
    record_audit_entry("editor@example.com", "Edited", subject)
    db.session.commit()

    load_content(app)

    assert read_entry(guest_client, "Dimethicone")["safetyScore"] is None
