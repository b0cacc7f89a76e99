from tresswise.starter_content.ingredient_loader import load_ingredients


def load_starter_content() -> None:
    load_ingredients()
