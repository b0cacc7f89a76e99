import { Screen, SignInPrompt } from '../ui';

const PROMPTS = {
  cart: {
    title: 'Your cart',
    message:
      'Sign in to buy the products that suit your hair, shipped worldwide.',
  },
  orders: {
    title: 'Your orders',
    message: 'Sign in to follow your orders from payment to your door.',
  },
  address: {
    title: 'Your addresses',
    message: 'Sign in to keep your delivery addresses ready for checkout.',
  },
};

/** What a guest sees in place of a shop screen. `topic` is a key of PROMPTS. */
export function ShopSignInScreen({ title, topic }) {
  return (
    <Screen title={title}>
      <SignInPrompt illustration={topic} {...PROMPTS[topic]} />
    </Screen>
  );
}
