import account from './account.json';
import admin from './admin.json';
import auth from './auth.json';
import cart from './cart.json';
import catalogue from './catalogue.json';
import checkout from './checkout.json';
import cities from './cities.json';
import common from './common.json';
import compare from './compare.json';
import dishSearch from './dishSearch.json';
import errors from './errors.json';
import incoming from './incoming.json';
import legal from './legal.json';
import menuEditor from './menuEditor.json';
import menuImport from './menuImport.json';
import orders from './orders.json';
import points from './points.json';
import promotionEditor from './promotionEditor.json';
import promotions from './promotions.json';
import receipt from './receipt.json';
import reviews from './reviews.json';
import statements from './statements.json';
import users from './users.json';
import validation from './validation.json';
import venue from './venue.json';
import venueHours from './venueHours.json';

export const en = {
  account,
  admin,
  auth,
  cart,
  catalogue,
  checkout,
  cities,
  common,
  compare,
  dishSearch,
  errors,
  incoming,
  legal,
  menuEditor,
  menuImport,
  orders,
  points,
  promotionEditor,
  promotions,
  receipt,
  reviews,
  statements,
  users,
  validation,
  venue,
  venueHours,
};
