const COUPONS = [
  { giver: 'maya', emoji: '🎬', title: 'You pick the film', price: 20, isRedeemed: true },
  { giver: 'maya', emoji: '💆', title: 'A back massage', price: 50 },
  { giver: 'maya', emoji: '🍝', title: 'My grandmother’s lasagne', price: 150 },
  { giver: 'theo', emoji: '🧽', title: 'I do the dishes', price: 30 },
  { giver: 'theo', emoji: '🥐', title: 'Breakfast in bed', price: 80 },
];

export async function addSampleCoupons(users) {
  for (const { giver, isRedeemed, ...fields } of COUPONS) {
    const { id, price } = await users[giver].post('/coupons', fields);
    if (isRedeemed) await users.theo.post(`/coupons/${id}/redemptions`, { price });
  }
}
