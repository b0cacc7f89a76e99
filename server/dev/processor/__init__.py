"""A fake card processor that speaks the part of Hyperswitch's protocol that the store uses."""
