-- Compressing the encoded bars takes ten times as long as storing them.
ALTER TABLE "price_histories" ALTER COLUMN "bars" SET STORAGE EXTERNAL;
