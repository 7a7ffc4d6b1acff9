import auth from './auth.json';
import challenges from './challenges.json';
import common from './common.json';
import dashboard from './dashboard.json';
import form from './form.json';
import home from './home.json';
import map from './map.json';
import navigation from './navigation.json';
import organizer from './organizer.json';
import profile from './profile.json';
import races from './races.json';
import ranking from './ranking.json';
import run from './run.json';
import splits from './splits.json';
import sticker from './sticker.json';
import summary from './summary.json';
import workouts from './workouts.json';

export const en = {
  auth,
  challenges,
  common,
  dashboard,
  form,
  home,
  map,
  navigation,
  organizer,
  profile,
  races,
  ranking,
  run,
  splits,
  sticker,
  summary,
  workouts,
};
