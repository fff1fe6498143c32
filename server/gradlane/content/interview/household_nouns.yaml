# Classes of household nouns, matched by stem. A real answer draws on one or two of them, as a story set in a
# cafe names food and kitchenware. Nonsense in the shape of sentences draws on many at once.
animals: >-
  giraffe, elephant, penguin, llama, badger, octopus, walrus, zebra, kangaroo, monkey, gorilla, tiger, lion,
  hippo, crocodile, dolphin, whale, shark, squid, lobster, crab, jellyfish, goldfish, haddock, trout, otter,
  hedgehog, squirrel, hamster, rabbit, ferret, weasel, moose, camel, panda, sloth, koala, goat, donkey, cow,
  pig, sheep, horse, cat, kitten, dog, frog, toad, turtle, tortoise, snail, worm, spider, moth, butterfly, wasp,
  beetle, pigeon, duck, goose, geese, owl, parrot, flamingo, ostrich, pelican, seagull, swan, dinosaur, heron,
  puffin, sparrow, robin, crow, eel, herring, salmon, sardine, mackerel, oyster, prawn, newt, lizard, snake,
  slug, ant, bee, caterpillar, ladybird, mole, fox, wolf, bear cub, deer, alpaca, yak, hen, chicken, peacock,
  starfish, seahorse, narwhal, armadillo, wombat, raccoon, mice, bird, fish, hare, stoat, earwig, woodlouse
fantasy: >-
  unicorn, dragon, wizard, goblin, mermaid, ghost, alien, vampire, zombie, pirate, gnome, fairy, spaceship,
  invisible, imaginary, levitate, teleport, witch, elf, troll, phoenix, magic, enchanted, haunted, castle,
  kingdom, wand, potion, cape, superhero, time travel, dimension, eternity, infinity, prophecy, universe
colours: >-
  purple, violet, lilac, mauve, magenta, crimson, turquoise, indigo, beige, pink, yellow, blue, green, velvet,
  triangular, hexagonal, triangle, hexagon, rectangle, sideways, upside down, colourless, scarlet, maroon,
  lavender, silver, golden, orange coloured, spherical, oblong, diagonal, anticlockwise, backwards, inside out,
  circular, rhombus, parallelogram, damp, lukewarm, soggy, fluffy, woollen, edible
food: >-
  banana, pineapple, mango, melon, lemon, grape, apple, orange, coconut, potato, cabbage, turnip, carrot, onion,
  cucumber, broccoli, celery, lettuce, radish, parsnip, aubergine, mushroom, pickle, cheese, custard, jelly,
  jam, marmalade, mustard, gravy, soup, porridge, yoghurt, spaghetti, noodle, sausage, sandwich, toast, pancake,
  waffle, biscuit, crumpet, muffin, pudding, marshmallow, butter, omelette, trifle, lasagne, treacle, vinegar,
  ice cream, fruit, pasta, pizza, chocolate, cereal, bean, pea, tomato, peach, plum, cherry, kumquat, doughnut,
  beetroot, rhubarb, leek, sprout, artichoke, asparagus, pumpkin, marrow, apricot, pear, raisin, walnut, almond,
  lentil, olive, garlic, ginger, cinnamon, nutmeg, paprika, parsley, honey, syrup, ketchup, mayonnaise,
  meringue, scone, croissant, baguette, bagel, dumpling, blancmange, liquorice, toffee, fudge, popcorn, crouton,
  ravioli, risotto, casserole, egg, ham, bacon, lemonade, grapefruit, avocado, gherkin, cauliflower, spinach,
  margarine, semolina
household: >-
  spoon, fork, teapot, kettle, toaster, saucepan, fridge, microwave, sofa, armchair, wardrobe, carpet, curtain,
  pillow, mattress, blanket, lamp, lampshade, candle, doorknob, ceiling, staircase, chimney, corridor,
  wallpaper, radiator, bathtub, toothbrush, ladder, bucket, broom, wheelbarrow, lawnmower, stapler, paperclip,
  pencil, window, cupboard, drawer, clock, mirror, television, bowl, teacup, cushion, duvet, doormat, vase,
  hoover, furniture, photocopier, filing cabinet, envelope, calculator, teaspoon, ladle, whisk, colander, sieve,
  saucer, cutlery, spatula, teabag, jar, oven, dishwasher, washing machine, ironing board, coat hanger,
  drainpipe, letterbox, doorbell, attic, cellar, skirting board, floorboard, banister, chandelier, mantelpiece,
  bookcase, stool, rug, towel, napkin, tablecloth, sponge, soap, mop, thimble, shed, fence, hedge, lamppost,
  traffic cone, bollard, postbox, roundabout, pavement, hammock, deckchair, suitcase, hole punch
clothes: >-
  sock, hat, trousers, slipper, mitten, cardigan, pyjamas, umbrella, shoelace, sandal, wellington, scarf, glove,
  waistcoat, bonnet, dungarees, necktie, bow tie, handkerchief, poncho, raincoat, pocket, sleeve, shoe, tutu,
  wig, monocle
instruments: >-
  trombone, trumpet, tuba, violin, piano, banjo, accordion, bagpipes, saxophone, xylophone, kazoo, harp, oboe,
  bassoon, cello, clarinet, flute, harmonica, tambourine, ukulele, harpsichord, lullaby, symphony, opera, sonnet
vehicles: >-
  bicycle, unicycle, submarine, tractor, helicopter, canoe, balloon, trampoline, skateboard, lighthouse,
  zeppelin, gondola, hovercraft, rocket, parachute, sledge, pogo stick, windmill, igloo, pyramid, carousel, kite
nature: >-
  moon, planet, jupiter, saturn, mars, galaxy, comet, rainbow, thunder, clouds of, fog, volcano, glacier, ocean,
  mountain, puddle, pebble, gravel, moss, cactus, tulip, daffodil, sunflower, gravity, sky, tornado, moonlight,
  shadow, seaside, beach, sunshine, sunset, star, weather, wind, snow, lava, forest, tree, plant, horizon, sun,
  cloud, rain, drizzle, mist, breeze, lightning, hurricane, tide, sea, river, lake, pond, waterfall, desert,
  meadow, swamp, island, iceberg, avalanche, eclipse, orbit, asteroid, neptune, venus, equator, north pole,
  dusk, dawn, twilight, sunrise, acorn, fern, dandelion, geranium, petal, seaweed, sand, soil, compost, dust,
  smoke
body: >-
  elbow, eyebrow, nostril, moustache, toenail, earlobe, kneecap, feather, whisker, knee, ankle, thumb, toe,
  nose, teeth, tongue, beard, eyelash, freckle, wing, tail, beak, hoof, tentacle, antler, skeleton
antics: >-
  sneeze, yodel, giggle, whisper, wobble, waltz, tango, dance, sing, hum, juggled the, marinate, tickle,
  evaporate, melt, hiccup, gallop, snore, bark, loudly, furiously, declare independence, tasted of, smelled of,
  afraid of, married, gossip, sulk, dream, hibernate, migrate, sleep, hatch, bloom, sprouted, ripen,
  butter the, ironed the, watered, inflate, dissolve,
  float, fly away, flew, swam, orbiting, weep, wept, yawn, blush, purr, moo, quack, howl, serenade, marry,
  divorce, elope, baptise, bury, swallow, lick, chew, digest, tasted like, smells of, the colour of,
  the smell of, the sound of, the concept of, made of, made entirely of, somersault, moult, photosynthesise
abstractions: >-
  silence, nostalgia, melancholy, echo, childhood, yesterday, alphabet, vowel, consonant, adjective, adverb,
  verb, noun, semicolon, comma, apostrophe, syllable, geometry, arithmetic, square root, century, sadness,
  jealousy, destiny, soul, darkness, emptiness, nothingness, the number seven, the colour, the letter q,
  tuesdays, thursdays, wednesdays
