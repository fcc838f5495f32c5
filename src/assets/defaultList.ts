/** The walking order that store 1 starts with, in the text format. */
export const DEFAULT_LIST = `
## Fruit
bananas
apples
pears
oranges
clementines
grapefruit
lemons
limes
grapes
strawberries
blueberries
raspberries
peaches
plums
cherries
nectarines
kiwis
mangoes
pineapple
melon
watermelon
avocados
## Vegetables
tomatoes
cherry tomatoes
cucumber
lettuce
spinach
kale
bok choy
celery
spring onions
radishes
bell peppers
chillies
zucchini
eggplant
broccoli
cauliflower
cabbage
Brussels sprouts
green beans
asparagus
leeks
mushrooms
carrots
parsnips
beets
butternut squash
potatoes
sweet potatoes
onions
red onions
garlic
ginger
basil
parsley
coriander
mint
rosemary
## Bakery
bread
wholemeal bread
sourdough
baguette
bread rolls
burger buns
bagels
pita
naan
tortillas
croissants
muffins
doughnuts
cake
## Deli
ham
sliced turkey
salami
chorizo
roast chicken
hummus
guacamole
olives
coleslaw
fresh pasta
tofu
## Meat and fish
chicken breasts
chicken thighs
whole chicken
ground beef
steak
stewing beef
burgers
pork chops
lamb chops
ground turkey
sausages
bacon
salmon
cod
shrimp
smoked salmon
## Breakfast and spreads
oats
granola
muesli
corn flakes
bran flakes
cereal bars
pancake mix
maple syrup
honey
jam
marmalade
peanut butter
chocolate spread
## Tea and coffee
ground coffee
coffee beans
instant coffee
coffee filters
black tea
green tea
herbal tea
hot chocolate
## Baking
flour
bread flour
sugar
brown sugar
icing sugar
baking powder
baking soda
yeast
cornstarch
cocoa powder
chocolate chips
vanilla extract
condensed milk
raisins
breadcrumbs
## Oils and spices
olive oil
vegetable oil
sesame oil
balsamic vinegar
white vinegar
salt
black pepper
paprika
cumin
cinnamon
nutmeg
turmeric
oregano
thyme
bay leaves
chilli flakes
curry powder
stock cubes
## Pasta, rice and sauces
spaghetti
penne
macaroni
lasagne sheets
noodles
rice
brown rice
couscous
quinoa
lentils
pasta sauce
pesto
soy sauce
fish sauce
curry paste
salsa
hot sauce
ketchup
barbecue sauce
mustard
mayonnaise
salad dressing
## Cans and jars
canned tomatoes
tomato paste
baked beans
black beans
kidney beans
chickpeas
sweetcorn
coconut milk
tuna
sardines
tomato soup
chicken soup
pickles
capers
canned peaches
## Snacks
potato chips
tortilla chips
popcorn
pretzels
crackers
rice cakes
almonds
cashews
peanuts
walnuts
pumpkin seeds
dates
dried apricots
cookies
chocolate
sweets
## Drinks
still water
sparkling water
tonic water
cola
lemonade
ginger ale
iced tea
beer
cider
red wine
white wine
## Household
paper towels
toilet paper
tissues
napkins
foil
baking paper
plastic wrap
freezer bags
trash bags
dish soap
dishwasher tablets
sponges
rubber gloves
surface cleaner
toilet cleaner
bleach
laundry detergent
fabric softener
light bulbs
## Health and beauty
shampoo
conditioner
shower gel
hand soap
deodorant
toothpaste
toothbrushes
dental floss
mouthwash
razors
shaving cream
period products
sunscreen
moisturiser
bandages
painkillers
vitamins
## Baby and pets
diapers
baby wipes
baby food
cat food
cat litter
dog food
## Dairy and eggs
milk
oat milk
almond milk
cream
sour cream
yogurt
Greek yogurt
butter
margarine
eggs
cheddar
mozzarella
parmesan
feta
brie
cream cheese
cottage cheese
ricotta
orange juice
apple juice
## Frozen
frozen peas
frozen spinach
frozen mixed vegetables
frozen berries
french fries
fish fingers
chicken nuggets
veggie burgers
dumplings
pizza
puff pastry
waffles
ice cream
ice pops
sorbet
ice cubes
## Checkout
batteries
chewing gum
birthday candles
flowers
`;
