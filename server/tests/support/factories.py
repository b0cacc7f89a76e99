"""Factories commit their rows, so that requests can read them."""

import factory

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.ingredients.models import Ingredient, IngredientClass
from tresswise.ingredients.operations import publish_library_change
from tresswise.products.models import Product, ProductCategory
from tresswise.products.operations import save_products


class ModelFactory(factory.alchemy.SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    chemically_treated = False


class IngredientClassFactory(ModelFactory):
    class Meta:
        model = IngredientClass

    key = factory.Sequence(lambda index: f"class_{index}")
    name = factory.SelfAttribute("key")


class IngredientFactory(ModelFactory):
    class Meta:
        model = Ingredient

    inci_name = factory.Sequence(lambda index: f"POLYQUATERNIUM-{index}")
    function = "Conditioning"
    safety_score = 9

    @classmethod
    def _after_postgeneration(cls, ingredient, create, results=None):
        publish_library_change([ingredient.id], has_new_names=True)
        db.session.commit()


class ProductFactory(ModelFactory):
    class Meta:
        model = Product

    name = factory.Sequence(lambda index: f"Product {index}")
    brand = "Testbrand"
    category = ProductCategory.SHAMPOO
    label_text = "Aqua"
    pack_size_ml = 250
    price_minor = 1200
    stock = 20

    @classmethod
    def _after_postgeneration(cls, product, create, results=None):
        save_products([product])
        db.session.commit()
