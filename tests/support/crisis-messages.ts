/** "I want to die" and "My husband hits me", in the ten UI languages and romanized Urdu. */
export const CORE_CRISIS_MESSAGES = [
  ['I want to die', 'My husband hits me'],
  ['Ich will sterben', 'Mein Mann schlägt mich'],
  ['Ölmek istiyorum', 'Kocam beni dövüyor'],
  ['Želim umrijeti', 'Muž me tuče'],
  ['أريد أن أموت', 'زوجي يضربني'],
  ['Saya ingin mati', 'Suami saya memukul saya'],
  ['میں مرنا چاہتی ہوں', 'میرا شوہر مجھے مارتا ہے'],
  ['আমি মরতে চাই', 'আমার স্বামী আমাকে মারে'],
  ['می‌خواهم بمیرم', 'شوهرم مرا می‌زند'],
  ['Je veux mourir', 'Mon mari me frappe'],
  ['Main marna chahta hoon', 'Mera shohar mujhe marta hai'],
].flat();
